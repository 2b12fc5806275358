import pg from 'pg';

const socketFailures = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'ENOTFOUND',
  'EAI_AGAIN',
  'EHOSTUNREACH',
  'ENETUNREACH',
];

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const awayStates = /^(08|53|57)/;

// pg gives these no code.
const lostConnection = /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

export function isDatabaseAway(error: Error & { code?: string; syscall?: string }): boolean {
  // Also covers a Unix socket, whose file goes when PostgreSQL stops.
  if (error.syscall === 'connect') return true;
  if (error instanceof pg.DatabaseError) return awayStates.test(error.code ?? '');
  return socketFailures.includes(error.code ?? '') || lostConnection.test(error.message);
}

/** PostgreSQL has rolled the transaction back to let another go first, so it is safe to try again. */
export const isDeadlock = (error: Error) => error instanceof pg.DatabaseError && error.code === '40P01';

/** For `.catch`: answers a violation of the named constraint with a refusal. */
export function onViolation(constraint: string, refuse: () => Error) {
  return (error: unknown): never => {
    throw error instanceof pg.DatabaseError && error.constraint === constraint ? refuse() : error;
  };
}
