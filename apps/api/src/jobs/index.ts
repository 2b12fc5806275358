import { mailPasswordReset } from '../services/account/password-reset';
import { findUnansweredOrders } from '../services/orders/unanswered';
import { mailUnansweredOrders } from '../services/orders/unanswered-mail';
import { expireRewards } from '../services/rewards/expire';
import { mailInvitation } from '../services/staff/invitations';

export const jobs = {
  expireRewards,
  findUnansweredOrders,
  mailInvitation,
  mailPasswordReset,
  mailUnansweredOrders,
};

/** Cron patterns, in UTC, for the jobs that run by themselves. */
export const schedule: Partial<Record<keyof typeof jobs, string>> = {
  expireRewards: '* * * * *',
  findUnansweredOrders: '* * * * *',
};
