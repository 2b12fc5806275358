import { mailPasswordReset } from '../services/account/password-reset';
import { findUnansweredOrders } from '../services/orders/unanswered';
import { mailUnansweredOrders } from '../services/orders/unanswered-mail';
import { deliverPushBatch, resumePushes } from '../services/pushes/deliver';
import { expireRewards } from '../services/rewards/expire';
import { mailInvitation } from '../services/staff/invitations';
import { addUpStampHours } from '../services/stamps/hours';
import { cleanUp } from './clean-up';
import { recoverJobs } from './recover';

export const jobs = {
  addUpStampHours,
  cleanUp,
  deliverPushBatch,
  expireRewards,
  findUnansweredOrders,
  mailInvitation,
  mailPasswordReset,
  mailUnansweredOrders,
  recoverJobs,
  resumePushes,
};

/** Cron patterns, in UTC, for the jobs that run by themselves. */
export const schedule: Partial<Record<keyof typeof jobs, string>> = {
  addUpStampHours: '7 * * * *',
  cleanUp: '17 * * * *',
  expireRewards: '* * * * *',
  findUnansweredOrders: '* * * * *',
  recoverJobs: '* * * * *',
  resumePushes: '* * * * *',
};
