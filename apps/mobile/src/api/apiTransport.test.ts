import type { Network } from '../adapters/network';
import { createApiTransport } from './apiTransport';

const JSON_HEADERS = { 'Content-Type': 'application/json; charset=utf-8' };

function sendThroughTransport(response: Response) {
  const network = { sendRequest: async () => response } as Network;
  const transport = createApiTransport({ network, timeoutMs: 60_000, onOutcome: jest.fn() });
  return transport(new Request('https://api.example.com/v1/me'));
}

test('resolves to a complete JSON response', async () => {
  const response = await sendThroughTransport(new Response('{"hp":10}', { headers: JSON_HEADERS }));

  expect(await response.json()).toEqual({ hp: 10 });
});

test('resolves to a response without a body', async () => {
  const response = await sendThroughTransport(new Response(null, { status: 204 }));

  expect(response.status).toBe(204);
});

test.each([
  [200, '{"hp":1'],
  [200, ''],
  [409, '{"code":"edit_con'],
])('treats status %d with the truncated body %j as unreachable', async (status, bodyText) => {
  const response = sendThroughTransport(new Response(bodyText, { status, headers: JSON_HEADERS }));

  await expect(response).rejects.toMatchObject({ kind: 'unreachable' });
});
