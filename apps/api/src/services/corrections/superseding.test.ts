import { expect, test } from 'vitest';
import { createCorrectionScenario } from '../../../test/correctionRequests';
import { patchSpot } from '../../../test/spotRequests';

test.each([
  ['trim', { trim: 'Turbo' }, 'superseded'],
  ['model', { modelName: 'Cayenne' }, 'superseded'],
  ['brand', { brandId: 'ferrari' }, 'superseded'],
  ['year', { year: 2018 }, 'open'],
  ['trim to the same value', { trim: 'Carrera' }, 'open'],
])('after an edit of the %s (%j), a trim correction is %s', async (_name, changes, expectedStatus) => {
  const { api, requests, owner, proposer, spot } = await createCorrectionScenario();
  const correction = await requests.proposeCorrection(proposer, spot);

  await patchSpot(api, owner, spot, changes);

  expect(await requests.fetchStatus(correction)).toBe(expectedStatus);
});

test('supersedes a correction after a repeated create with a higher revision', async () => {
  const { api, requests, owner, proposer, spot } = await createCorrectionScenario();
  const correction = await requests.proposeCorrection(proposer, spot);
  const photos = spot.photos.map(({ id }) => ({ id }));
  const payload = { id: spot.id, revision: 1, brandId: 'porsche', modelName: '911', trim: 'Turbo', photos };

  await api.fetchJson(owner, '/v1/spots', { method: 'POST', payload });

  expect(await requests.fetchStatus(correction)).toBe('superseded');
});

test('supersedes a trim correction after the approval of a model correction', async () => {
  const { requests, proposer, spot, applyCorrection } = await createCorrectionScenario();
  const correction = await requests.proposeCorrection(proposer, spot);

  await applyCorrection({ field: 'modelName', newValue: 'Cayenne' });

  expect(await requests.fetchStatus(correction)).toBe('superseded');
});

test('notifies the proposer', async () => {
  const { api, requests, owner, proposer, spot } = await createCorrectionScenario();
  await requests.proposeCorrection(proposer, spot);

  await patchSpot(api, owner, spot, { trim: 'Turbo' });

  expect(await requests.listNotificationTexts(proposer)).toEqual([
    'Your correction of the trim to GT3 RS was closed because the spot changed.',
  ]);
});
