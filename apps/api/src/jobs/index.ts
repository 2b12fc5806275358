import { mailPasswordReset } from '../services/account/password-reset';
import { findUnansweredOrders } from '../services/orders/unanswered';
import { mailUnansweredOrders } from '../services/orders/unanswered-mail';
import { deliverPushBatch, resumePushes } from '../services/pushes/deliver';
import { expireRewards } from '../services/rewards/expire';
import { mailInvitation } from '../services/staff/invitations';

export const jobs = {
  deliverPushBatch,
  expireRewards,
  findUnansweredOrders,
  mailInvitation,
  mailPasswordReset,
  mailUnansweredOrders,
  resumePushes,
};

/** Cron patterns, in UTC, for the jobs that run by themselves. */
export const schedule: Partial<Record<keyof typeof jobs, string>> = {
  expireRewards: '* * * * *',
  findUnansweredOrders: '* * * * *',
  resumePushes: '* * * * *',
};
