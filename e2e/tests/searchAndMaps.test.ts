import { COPY_NUMBERED_SPOTS_SQL } from '../../apps/api/test/numberedSpots';
import { expect, test } from '../support/fixtures';
import { dragMouse } from '../support/gestures';
import { getButton } from '../support/locators';

const AMSTERDAM = { lat: 52.37, lng: 4.89, locationSource: 'manual', localityName: 'Amsterdam' };
const FERRARI_PIN = 'Pin: Ferrari F40 in Amsterdam';

async function openDiscoverMap(page) {
  await page.getByRole('tab', { name: 'Discover' }).click();
  await page.getByRole('button', { name: /^Open map/ }).click();
}

async function expectOnlyFerrariPin(page) {
  await expect(getButton(page, FERRARI_PIN)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Pin:/ })).toHaveCount(1);
}

async function dragLeft(page, y) {
  const { width } = page.viewportSize();
  await dragMouse(page, width - 30, y, 60 - width, 0);
}

test('acceptance check 3: a spot without a location is absent from both maps and present in Search', async ({
  api,
  app,
  page,
}) => {
  const user = await api.createUser();
  await api.createSpot(user, { brandId: 'ferrari', modelName: 'F40', ...AMSTERDAM });
  await api.createSpot(user, { modelName: '911', locationSource: 'none' });
  await app.open({ user });

  await getButton(page, 'Open your map, 1 on your map').click();
  await expectOnlyFerrariPin(page);
  await getButton(page, 'Back').click();
  await openDiscoverMap(page);
  await expectOnlyFerrariPin(page);
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Search' }).click();
  await expect(getButton(page, 'Porsche 911')).toBeVisible();
});

test('acceptance check 7: the spots of a private account are absent from the Discover map', async ({
  api,
  app,
  page,
}) => {
  await api.createSpot(await api.createUser({ isPrivate: true }), { modelName: '911', ...AMSTERDAM });
  await api.createSpot(await api.createUser(), { brandId: 'ferrari', modelName: 'F40', ...AMSTERDAM, lat: 52.38 });
  await app.open({ user: await api.createUser() });

  await openDiscoverMap(page);

  await expectOnlyFerrariPin(page);
  await expect(page.getByText('1 spot here')).toBeVisible();
});

test('acceptance check 11: filter and position are kept after swiping on from result 80', async ({
  api,
  app,
  page,
}) => {
  const owner = await api.createUser();
  const spot = await api.createSpot(owner, { modelName: 'Result 1' });
  await api.pool.query(COPY_NUMBERED_SPOTS_SQL, [spot.id, 130]);
  await api.createSpot(owner, { brandId: 'ferrari', modelName: 'F40' });
  await app.open({ user: await api.createUser() });
  await page.getByRole('tab', { name: 'Search' }).click();
  await getButton(page, 'Filter by Porsche').click();
  await expect(getButton(page, 'Ferrari F40')).toHaveCount(0);
  const tile = getButton(page, 'Porsche Result 80');
  await getButton(page, 'Porsche Result 1').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(tile).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await tile.hover();
  const expectedBox = await tile.boundingBox();

  await tile.click();
  const headingBox = await page.getByRole('heading', { name: 'Result 80' }).boundingBox();
  for (let number = 81; number <= 85; number += 1) {
    await dragLeft(page, headingBox.y + headingBox.height / 2);
    await expect(page.getByRole('heading', { name: `Result ${number}` })).toBeInViewport({ ratio: 1 });
  }
  await getButton(page, 'Back').click();

  await expect.poll(() => tile.boundingBox()).toEqual(expectedBox);
  await expect(getButton(page, 'Brand filter, Porsche')).toBeAttached();
});
