import pg from 'pg';
import type { Logger } from 'pino';

const pauseMilliseconds = 1000;
const patienceMilliseconds = 3000;

/**
 * A database that hangs leaves its connections open, and their queries would wait for ever. A time
 * limit on each query couldn't tell that from a long import. So one spare connection keeps asking,
 * and when it gets no answer the pool's connections are dropped, which fails their queries at once.
 */
export function watchDatabase(pool: pg.Pool, logger: Logger) {
  const connections = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => connections.add(client));
  pool.on('remove', (client) => connections.delete(client));

  const spare = new pg.Pool({
    connectionString: pool.options.connectionString,
    connectionTimeoutMillis: patienceMilliseconds,
    query_timeout: patienceMilliseconds,
    allowExitOnIdle: true,
  });

  function dropConnectionsIfSilent(error: Error) {
    if (!error.message.includes('timeout')) return;
    logger.warn({ err: error }, 'the database is silent');
    for (const client of connections) client.connection.stream.destroy();
  }

  async function ask() {
    await spare.query('select 1').catch(dropConnectionsIfSilent);
    if (!pool.ended) setTimeout(ask, pauseMilliseconds).unref();
  }

  spare.on('error', dropConnectionsIfSilent);
  void ask();
}
