import { Logger, parseCronItems, run, type RunnerOptions, type Task } from 'graphile-worker';
import type { Context } from '../context';
import { isUnknownRecipient } from '../mail/mailer';
import { jobs, schedule } from '.';

type Job = (context: Context, payload: never) => Promise<void>;

export function workerOptions(context: Context): RunnerOptions {
  function failUnlessHopeless(error: Error) {
    if (!isUnknownRecipient(error)) throw error;
    context.logger.warn({ err: error }, 'mail was refused for good');
  }

  // A payload was checked against its job's type when it was enqueued.
  const toTask =
    (job: Job): Task =>
    (payload) =>
      job(context, payload as never).catch(failUnlessHopeless);

  return {
    pgPool: context.pool,
    concurrency: 4,
    noHandleSignals: true,
    taskList: Object.fromEntries(Object.entries(jobs).map(([name, job]) => [name, toTask(job)])),
    logger: new Logger(() => (level, message) => {
      if (level === 'error' || level === 'warning') context.logger.warn(message);
    }),
  };
}

export function startWorker(context: Context) {
  const cronItems = Object.entries(schedule).map(([task, match]) => ({
    task,
    match,
    options: { maxAttempts: 1 },
  }));
  return run({ ...workerOptions(context), parsedCronItems: parseCronItems(cronItems) });
}
