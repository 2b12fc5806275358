import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';

const relays = [];

afterEach(() => {
  for (const relay of relays.splice(0)) relay.close().closeAllConnections();
});

/**
 * The network between the phone and the real API. Hand `apiUrl` to `openApp`. `requests` lists what
 * passed, such as `POST /stamps`, and `faults` maps those to `'lostAnswer'`, `'hang'` or an HTTP status.
 */
export async function startNetwork() {
  const requests = [];
  const faults = new Map();
  const holds = new Map();
  const hanging = [];

  const relay = createServer(async (request, response) => {
    const { method, url, headers } = request;
    const name = `${method} ${url.split('?')[0]}`;
    const fault = faults.get(name);
    requests.push(name);
    await holds.get(name);
    if (fault === 'hang') return hanging.push(response);
    if (typeof fault === 'number') return response.writeHead(fault).end();

    const upstream = forward(`${process.env.TEST_API_URL}${url}`, { method, headers }, (answer) => {
      if (fault === 'lostAnswer') return answer.resume().on('end', () => response.destroy());
      answer.pipe(response.writeHead(answer.statusCode, answer.headers));
    });
    request.pipe(upstream).on('error', () => response.destroy());
  });
  relays.push(relay.listen(0, '127.0.0.1'));
  await once(relay, 'listening');

  /** Keeps such requests from the server until the returned function is called. */
  function hold(name) {
    let release;
    holds.set(name, new Promise((resolve) => (release = resolve)));
    return release;
  }

  const dropHanging = () => hanging.splice(0).forEach((response) => response.destroy());

  return { apiUrl: `http://127.0.0.1:${relay.address().port}`, requests, faults, hold, dropHanging };
}
