import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { createLogger } from '../../logger';
import { RegistryUnavailableError } from '../vehicleRegistry';
import { createOpenDataVehicleRegistry } from './openDataVehicleRegistry';

const PLATE = '12ABC3';
const vehicleRow = { kenteken: PLATE, merk: 'PORSCHE', handelsbenaming: '911 CARRERA' };
const fuelRow = { kenteken: PLATE, brandstof_omschrijving: 'Benzine', nettomaximumvermogen: '272.00' };

/** Null leaves the request unanswered. */
type Reply = { status: number; body: unknown } | null;
type ReplyBuilder = (request: IncomingMessage) => Reply;

const buildRowsReply = (...rows: object[]) => ({ status: 200, body: rows });
const buildErrorReply = (status: number) => ({ status, body: { error: true, message: `Refused ${PLATE}` } });

async function startRegistry({
  replyToVehicle = (() => buildRowsReply(vehicleRow)) as ReplyBuilder,
  replyToFuel = (() => buildRowsReply(fuelRow)) as ReplyBuilder,
  appToken = undefined as string | undefined,
  timeoutMs = 20_000,
} = {}) {
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => {
    requests.push(request);
    const reply = request.url?.includes('m9d7-ebf2') ? replyToVehicle(request) : replyToFuel(request);
    if (reply) response.writeHead(reply.status).end(JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });

  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { registry: createOpenDataVehicleRegistry({ origin, appToken, timeoutMs, logger }), requests, logLines };
}

test('returns the vehicle row with its fuel rows', async () => {
  const { registry } = await startRegistry();

  expect(await registry.lookup(PLATE)).toEqual({ vehicleRow, fuelRows: [fuelRow] });
});

test('requests both datasets by plate', async () => {
  const { registry, requests } = await startRegistry();

  await registry.lookup(PLATE);

  expect(requests.map((request) => request.url).sort()).toEqual([
    '/resource/8ys7-d773.json?kenteken=12ABC3',
    '/resource/m9d7-ebf2.json?kenteken=12ABC3',
  ]);
});

test('sends the app token', async () => {
  const { registry, requests } = await startRegistry({ appToken: 'app-token' });

  await registry.lookup(PLATE);

  expect(requests.map((request) => request.headers['x-app-token'])).toEqual(['app-token', 'app-token']);
});

test('returns null for an empty array', async () => {
  const { registry } = await startRegistry({ replyToVehicle: () => buildRowsReply() });

  expect(await registry.lookup(PLATE)).toBeNull();
});

test('accepts a row that has only a plate', async () => {
  const { registry } = await startRegistry({ replyToVehicle: () => buildRowsReply({ kenteken: PLATE }) });

  expect((await registry.lookup(PLATE))?.vehicleRow).toEqual({ kenteken: PLATE });
});

test('repeats the request after a 202', async () => {
  const replies = [{ status: 202, body: {} }, buildRowsReply(vehicleRow)];
  const { registry } = await startRegistry({ replyToVehicle: () => replies.shift() });

  expect((await registry.lookup(PLATE))?.vehicleRow).toEqual(vehicleRow);
});

test('repeats the request without the app token after a 403', async () => {
  const { registry } = await startRegistry({
    appToken: 'revoked-token',
    replyToVehicle: (request) => (request.headers['x-app-token'] ? buildErrorReply(403) : buildRowsReply(vehicleRow)),
  });

  expect((await registry.lookup(PLATE))?.vehicleRow).toEqual(vehicleRow);
});

test.each([400, 403, 404, 429, 500])('is unavailable when every reply is a %i', async (status) => {
  const { registry } = await startRegistry({ appToken: 'app-token', replyToVehicle: () => buildErrorReply(status) });

  await expect(registry.lookup(PLATE)).rejects.toThrow(RegistryUnavailableError);
});

test('is unavailable when the reply is not an array of rows', async () => {
  const { registry } = await startRegistry({ replyToVehicle: () => ({ status: 200, body: '<html>' }) });

  await expect(registry.lookup(PLATE)).rejects.toThrow(RegistryUnavailableError);
});

test('is unavailable when no answer comes before the timeout', async () => {
  const { registry } = await startRegistry({ replyToVehicle: () => null, timeoutMs: 50 });

  await expect(registry.lookup(PLATE)).rejects.toThrow(RegistryUnavailableError);
});

test('is unavailable when every reply before the timeout is a 202', async () => {
  const { registry } = await startRegistry({ replyToVehicle: () => ({ status: 202, body: {} }), timeoutMs: 100 });

  await expect(registry.lookup(PLATE)).rejects.toThrow(RegistryUnavailableError);
});

test('returns the vehicle without fuel rows when only the fuel dataset fails', async () => {
  const { registry } = await startRegistry({ replyToFuel: () => buildErrorReply(500) });

  expect(await registry.lookup(PLATE)).toEqual({ vehicleRow, fuelRows: [] });
});

test('logs a failure without the plate', async () => {
  const { registry, logLines } = await startRegistry({ replyToFuel: () => buildErrorReply(500) });

  await registry.lookup(PLATE);

  expect(logLines.join()).toContain('"statusCode":500');
  expect(logLines.join()).not.toContain(PLATE);
});
