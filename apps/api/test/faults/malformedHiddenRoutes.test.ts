import { expect, test } from 'vitest';
import { createTestApi } from '../createTestApi';
import { createRouteRecorder } from '../registeredRoutes';
import { generateMutations } from './malformedValues';
import { encodeValue, listOperations } from './openApiRequests';

const PARAMETER_PATTERN = /:\w+|\*/g;
const FORM_TYPE = 'application/x-www-form-urlencoded';
const VALID_FORM = { reason: 'spam', text: 'text' };

function encodeForm(form: object): string {
  return Object.entries(form)
    .flatMap(([name, value]) => [value ?? []].flat().map((item) => `${name}=${encodeValue(item)}`))
    .join('&');
}

/** Lists the routes that the OpenAPI document omits, such as the web pages. */
async function createScenario() {
  const { routes, configureServer } = createRouteRecorder();
  const api = await createTestApi({ configureServer });
  const owner = await api.createUser();
  const spot = await api.createSpot(owner);
  const documentedRoutes = (await listOperations(api)).map(
    ({ method, path }) => `${method} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
  );
  const hiddenRoutes = routes.filter(({ method, url }) => !documentedRoutes.includes(`${method} ${url}`));
  return { api, spot, hiddenRoutes };
}

test('no malformed path or query of a hidden route gives a 5xx', async () => {
  const { api, spot, hiddenRoutes } = await createScenario();

  const failures = [];
  for (const { method, url } of hiddenRoutes) {
    for (const { value } of generateMutations({ id: spot.id, fileName: 'page.css' })) {
      const encodedValue = encodeValue(value);
      const malformedUrl = `${url.replace(PARAMETER_PATTERN, () => encodedValue)}?${encodedValue}=${encodedValue}`;
      const { statusCode } = await api.sendRequest(null, { method, url: malformedUrl });
      if (statusCode >= 500) failures.push(`${method} ${url} ${encodedValue.slice(0, 80)}`);
    }
  }

  expect(hiddenRoutes).toContainEqual({ method: 'GET', url: '/spots/*' });
  expect(failures).toEqual([]);
});

test('the report form is the only hidden route with a body', async () => {
  const { hiddenRoutes } = await createScenario();

  expect(hiddenRoutes.filter(({ method }) => method !== 'GET')).toEqual([
    { method: 'POST', url: '/spots/:spotId/report' },
  ]);
});

test.each([
  [FORM_TYPE, encodeForm],
  ['application/json', JSON.stringify],
])('no malformed report form as %s gives a 5xx', async (contentType, encodeBody) => {
  const { api, spot } = await createScenario();
  async function sendForm(form: object) {
    await api.pool.query('delete from "rateLimitEvent"');
    const request = { headers: { 'content-type': contentType }, payload: encodeBody(form) };
    return (await api.sendRequest(null, { method: 'POST', url: `/spots/${spot.id}/report`, ...request })).statusCode;
  }

  const failures = [];
  for (const { path, value, mutated } of generateMutations(VALID_FORM)) {
    if ((await sendForm(mutated)) >= 500) failures.push(`${path}=${JSON.stringify(value)?.slice(0, 80)}`);
  }

  expect(await sendForm(VALID_FORM)).toBe(303);
  expect(failures).toEqual([]);
});
