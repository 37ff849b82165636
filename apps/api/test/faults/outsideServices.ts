import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect, createServer as createTcpServer, type AddressInfo, type Server, type Socket } from 'node:net';
import { json } from 'node:stream/consumers';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';
import { startSmtpServer } from '../smtpServer';

/** Listens on loopback. While stopped, it resets every connection but keeps its port, which another test could take. */
async function startStoppableServer(server: Server) {
  const sockets = new Set<Socket>();
  let isStopped = false;
  server.prependListener('connection', (socket) => {
    sockets.add(socket);
    if (isStopped) socket.resetAndDestroy();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function stopServer() {
    isStopped = true;
    for (const socket of sockets) socket.destroy();
  }
  onTestFinished(() => {
    stopServer();
    server.close();
  });
  return { port: (server.address() as AddressInfo).port, stopServer, restartServer: () => (isStopped = false) };
}

export async function startMailServer() {
  const { url, messages } = await startSmtpServer();
  const proxy = createTcpServer((socket) => {
    if (!socket.destroyed) pipeline(socket, connect(Number(new URL(url).port), '127.0.0.1'), socket, () => {});
  });
  const server = await startStoppableServer(proxy);
  const getLatestCode = () => messages.at(-1).source.match(/code is (\d{6})/)[1];
  return { ...server, url: `smtp://127.0.0.1:${server.port}`, messages, getLatestCode };
}

/** Answers as Expo's push service does, and records each message. */
export async function startPushService() {
  const messages: { to: string; body: string }[] = [];
  const httpServer = createServer(async (request, response) => {
    const body = await json(request).catch(() => []);
    if (request.url.endsWith('/getReceipts')) return response.end(JSON.stringify({ data: {} }));
    messages.push(...body);
    response.end(JSON.stringify({ data: body.map(() => ({ status: 'ok', id: randomUUID() })) }));
  });
  const server = await startStoppableServer(httpServer);
  return { ...server, url: `http://127.0.0.1:${server.port}`, messages };
}
