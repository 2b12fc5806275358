import { expireRewards } from '../services/rewards/expire';
import { mailInvitation } from '../services/staff/invitations';

export const jobs = {
  expireRewards,
  mailInvitation,
};

/** Cron patterns, in UTC, for the jobs that run by themselves. */
export const schedule: Partial<Record<keyof typeof jobs, string>> = {
  expireRewards: '* * * * *',
};
