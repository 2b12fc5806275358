import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * A TCP relay on loopback, which a test puts in front of a server in order to take it away. Its `mode`
 * is `open`, `closed` (it hangs up at once) or `silent` (it takes connections and passes nothing on).
 */
export async function startRelay(chooseTarget) {
  const sockets = new Set();
  let mode = 'open';

  function forward(from, to) {
    sockets.add(from.setNoDelay());
    from.on('data', (bytes) => mode === 'open' && to.write(bytes));
    from.on('error', () => from.destroy());
    from.on('close', () => {
      sockets.delete(from);
      to.end();
    });
  }

  const listener = createServer((caller) => {
    if (mode === 'closed') return caller.destroy();
    const target = connect(chooseTarget());
    forward(caller, target);
    forward(target, caller);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  const dropConnections = () => sockets.forEach((socket) => socket.destroy());
  return {
    host: `127.0.0.1:${listener.address().port}`,
    dropConnections,
    become(next) {
      mode = next;
      if (mode !== 'silent') dropConnections();
    },
    stop() {
      listener.close();
      dropConnections();
    },
  };
}
