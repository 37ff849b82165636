import { LIMITS } from '@carspotting/domain/limits';
import { describe, expect, test } from 'vitest';
import { createModerationScenario } from '../../../test/moderationScenario';
import { HOUR_MS } from '../../services/durations';

const CLIENT_ADDRESS = '127.0.0.7';

async function createFormScenario(spotFields = {}) {
  const scenario = await createModerationScenario(spotFields);
  const submitForm = (fields: Record<string, string> = { reason: 'myCar' }, remoteAddress = CLIENT_ADDRESS) =>
    scenario.api.sendRequest(null, {
      method: 'POST',
      url: `/spots/${scenario.spot.id}/report`,
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      payload: new URLSearchParams(fields).toString(),
      remoteAddress,
    });
  return { ...scenario, submitForm };
}

test('adds a report without an account to the queue and notifies the moderators', async () => {
  const { requests, spot, submitForm } = await createFormScenario();

  await submitForm({ reason: 'myCar', text: 'My car\r\non my drive' });

  expect(await requests.listReportGroups()).toMatchObject([
    {
      targetId: spot.id,
      reasonCounts: [{ reason: 'myCar' }],
      notes: [{ text: 'My car\non my drive', hasAccount: false }],
    },
  ]);
  expect(await requests.listNotificationTexts(requests.moderator)).toEqual(['New reports came in for review.']);
});

test('redirects to the thank-you page', async () => {
  const { api, submitForm } = await createFormScenario();

  const response = await submitForm();

  expect(response.statusCode).toBe(303);
  expect((await api.sendRequest(null, { url: response.headers.location })).body).toContain('Thank you');
});

test('keeps the text, escaped, when the reason is missing', async () => {
  const { submitForm } = await createFormScenario();

  const { statusCode, body } = await submitForm({ text: '</textarea><b>Mine' });

  expect(statusCode).toBe(400);
  expect(body).toContain('Choose a reason.');
  expect(body).toContain('&lt;/textarea&gt;&lt;b&gt;Mine</textarea>');
});

test('keeps the reason when the text is too long', async () => {
  const { submitForm } = await createFormScenario();

  const { statusCode, body } = await submitForm({ reason: 'privacy', text: 'x'.repeat(LIMITS.reportTextLength + 1) });

  expect(statusCode).toBe(400);
  expect(body).toMatch(/value="privacy"\s+required\s+checked/);
});

test('answers a request without a body with the form', async () => {
  const { api, spot } = await createFormScenario();

  const response = await api.sendRequest(null, { method: 'POST', url: `/spots/${spot.id}/report` });

  expect([response.statusCode, response.body]).toEqual([400, expect.stringContaining('Choose a reason.')]);
});

test('answers 404 for a spot that is not public', async () => {
  const { requests, submitForm } = await createFormScenario({ visibility: 'followers' });

  expect((await submitForm()).statusCode).toBe(404);
  expect(await requests.listReportGroups()).toEqual([]);
});

describe('at the hourly limit', () => {
  async function reachLimit() {
    const scenario = await createFormScenario();
    for (let count = 0; count < LIMITS.webReportsPerHour; count++) await scenario.submitForm();
    return scenario;
  }

  test('refuses the client and keeps its input', async () => {
    const { submitForm } = await reachLimit();

    const { statusCode, body } = await submitForm({ reason: 'myCar', text: 'Still mine' });

    expect(statusCode).toBe(429);
    expect(body).toMatch(/5 reports an hour[^]*Still mine/);
  });

  test('accepts another client', async () => {
    const { submitForm } = await reachLimit();

    expect((await submitForm({ reason: 'myCar' }, '127.0.0.8')).statusCode).toBe(303);
  });

  test('accepts the client an hour later', async () => {
    const { api, submitForm } = await reachLimit();

    api.clock.advanceTime(HOUR_MS);

    expect((await submitForm()).statusCode).toBe(303);
  });

  test("has not stored the client's address", async () => {
    const { api } = await reachLimit();

    const { rows } = await api.pool.query('select * from "rateLimitEvent", report');

    expect(JSON.stringify(rows)).toContain('webReport:');
    expect(JSON.stringify(rows)).not.toContain(CLIENT_ADDRESS);
  });
});
