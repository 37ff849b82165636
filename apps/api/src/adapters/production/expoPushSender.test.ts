import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { createLogger } from '../../logger';
import { createExpoPushSender } from './expoPushSender';

function buildMessage(index = 0) {
  const data = { type: 'like', refId: 'spot' };
  return {
    to: `ExponentPushToken[${index}]`,
    title: 'Likes',
    body: 'Text',
    data,
    collapseId: 'notification',
    badge: 1,
  };
}

function buildFailure(error: string) {
  return { status: 'error', message: 'Failed', details: { error } };
}

function queueMessages(messages) {
  return { body: { data: messages.map(({ to }) => ({ status: 'ok', id: `ticket ${to}` })) } };
}

function refuseRequest(statusCode: number, code: string) {
  return { statusCode, body: { errors: [{ code, message: 'Refused' }] } };
}

/** `buildAnswer` returns `{ statusCode?, body }`, `'reset'` to drop the connection, or `'silence'` to never answer. */
async function startPushService(buildAnswer, options = {}) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const body = await json(request);
    requests.push({ method: request.method, url: request.url, headers: request.headers, body });
    const answer = buildAnswer(body, requests.length);
    if (answer === 'reset') request.socket.destroy();
    else if (answer !== 'silence') response.writeHead(answer.statusCode ?? 200).end(JSON.stringify(answer.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const logger = createLogger('silent');
  const sender = createExpoPushSender({ origin, retryDelayMs: 1, timeoutMs: 100_000, logger, ...options });
  return { sender, requests };
}

test('posts a single message as a JSON array, without credentials', async () => {
  const { sender, requests } = await startPushService(queueMessages);

  await sender.sendMessages([buildMessage()]);

  const headers = { 'content-type': 'application/json' };
  expect(requests).toMatchObject([{ method: 'POST', url: '/--/api/v2/push/send', headers, body: [buildMessage()] }]);
  expect(requests[0].headers.authorization).toBeUndefined();
});

test('sends the collapse id as the tag for Android too', async () => {
  const { sender, requests } = await startPushService(queueMessages);

  await sender.sendMessages([buildMessage()]);

  expect(requests[0].body).toMatchObject([{ collapseId: 'notification', tag: 'notification' }]);
});

test('sends the access token when it has one', async () => {
  const { sender, requests } = await startPushService(queueMessages, { accessToken: 'access' });

  await sender.sendMessages([buildMessage()]);

  expect(requests[0].headers.authorization).toBe('Bearer access');
});

test('sends batches of 100, and repeats only the batch that failed', async () => {
  const { sender, requests } = await startPushService((body, requestNumber) =>
    requestNumber === 2 ? refuseRequest(429, 'TOO_MANY_REQUESTS') : queueMessages(body),
  );
  const messages = Array.from({ length: 230 }, (_, index) => buildMessage(index));

  const tickets = await sender.sendMessages(messages);

  expect(requests.map(({ body }) => body[0].to)).toEqual([0, 100, 100, 200].map((index) => messages[index].to));
  expect(tickets).toEqual(messages.map(({ to }) => ({ status: 'queued', ticketId: `ticket ${to}` })));
});

test('rejects a token for DeviceNotRegistered only', async () => {
  const errors = ['DeviceNotRegistered', 'MessageTooBig', 'MessageRateExceeded', 'InvalidCredentials'];
  const data = [...errors.map(buildFailure), { status: 'error', message: 'No details' }];
  const { sender } = await startPushService(() => ({ body: { data } }));

  const tickets = await sender.sendMessages(data.map((_, index) => buildMessage(index)));

  expect(tickets.map(({ status }) => status)).toEqual(['tokenRejected', 'failed', 'failed', 'failed', 'failed']);
});

test.each([
  ['a server error', refuseRequest(503, 'UNAVAILABLE')],
  ['a dropped connection', 'reset'],
])('rejects after three attempts that end in %s', async (_name, answer) => {
  const { sender, requests } = await startPushService(() => answer);

  await expect(sender.sendMessages([buildMessage()])).rejects.toThrow();

  expect(requests).toHaveLength(3);
});

test('rejects when the service never answers', async () => {
  const { sender } = await startPushService(() => 'silence', { timeoutMs: 20 });

  await expect(sender.sendMessages([buildMessage()])).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('fails the messages of an unauthorised request without a retry', async () => {
  const { sender, requests } = await startPushService(() => refuseRequest(401, 'UNAUTHORIZED'));

  expect([await sender.sendMessages([buildMessage()]), requests.length]).toEqual([[{ status: 'failed' }], 1]);
});

test('rejects an answer whose tickets cannot be matched to the messages', async () => {
  const { sender } = await startPushService(() => ({ body: { data: [buildFailure('DeviceNotRegistered')] } }));

  await expect(sender.sendMessages([buildMessage(0), buildMessage(1)])).rejects.toThrow('ticketCount=1');
});

test('reads receipts, and leaves out a ticket that has none', async () => {
  const data = { a: { status: 'ok' }, b: buildFailure('DeviceNotRegistered'), c: buildFailure('MismatchSenderId') };
  const { sender, requests } = await startPushService(() => ({ body: { data } }));

  const statuses = await sender.fetchReceipts(['a', 'b', 'c', 'd']);

  expect(requests).toMatchObject([{ url: '/--/api/v2/push/getReceipts', body: { ids: ['a', 'b', 'c', 'd'] } }]);
  expect(Object.fromEntries(statuses)).toEqual({ a: 'accepted', b: 'tokenRejected', c: 'failed' });
});

test('asks for at most 1,000 receipts at once', async () => {
  const { sender, requests } = await startPushService(() => ({ body: { data: {} } }));

  await sender.fetchReceipts(Array.from({ length: 1001 }, (_, index) => `ticket ${index}`));

  expect(requests.map(({ body }) => body.ids.length)).toEqual([1000, 1]);
});
