import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { waitForMetro } from './metroStatus';

/** Resolves to the server's port. */
async function startServer(handleRequest: RequestListener): Promise<number> {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close().closeAllConnections());
  await once(server, 'listening');
  return (server.address() as AddressInfo).port;
}

test('repeats its request until Metro answers', async () => {
  let requestCount = 0;
  const port = await startServer((request, response) => {
    requestCount += 1;
    if (requestCount < 3) request.socket.destroy();
    else response.end('packager-status:running');
  });

  await waitForMetro(port, new AbortController().signal);

  expect(requestCount).toBe(3);
});

test('resolves when the signal aborts during an unanswered request', async () => {
  const controller = new AbortController();
  const port = await startServer(() => controller.abort());

  await expect(waitForMetro(port, controller.signal)).resolves.toBeUndefined();
});
