import sharp from 'sharp';
import { createTestJpeg } from '../../apps/api/test/spotFactories';
import { expect, test } from '../support/fixtures';
import { dragMouse } from '../support/gestures';
import { getButton } from '../support/locators';
import { addPlate, PLATE_LINES } from '../support/platePhoto';
import { dismissReward } from '../support/spotActions';
import { publishSpot } from '../support/spotFormSteps';

const createPlatePhoto = async () => addPlate(await createTestJpeg({ background: 'blue' }));

test('acceptance check 4: a Dutch plate fills brand and model, and Clear lookup empties them', async ({
  api,
  app,
  page,
}) => {
  await app.open({ user: await api.createUser({ country: 'NL' }) });
  await getButton(page, 'Add spot').click();

  await page.getByLabel('Dutch plate').pressSequentially('12abc3');
  await expect(page.getByLabel('Dutch plate')).toHaveValue('12-ABC-3');
  await getButton(page, 'Plate Lookup').click();
  await expect(getButton(page, 'Brand, Porsche')).toBeVisible();
  await expect(getButton(page, 'Model, 911')).toBeVisible();

  await getButton(page, 'Clear lookup').click();
  await expect(getButton(page, 'Brand, Choose')).toBeVisible();
  await expect(getButton(page, 'Model, Optional')).toBeVisible();
  await expect(page.getByLabel('Dutch plate')).toHaveValue('');
});

test('acceptance check 5: a German user has no Plate Lookup and enters details by hand', async ({ api, app, page }) => {
  await app.open({ user: await api.createUser({ country: 'DE' }) });
  await getButton(page, 'Add spot').click();
  await app.pickPhotos(getButton(page, 'Choose from library'));

  await getButton(page, 'Set brand to Porsche').click();
  await getButton(page, /^Details/).click();
  await page.getByLabel('Year', { exact: true }).fill('2019');
  await page.getByLabel('Plate', { exact: true }).fill('S-GO 911');

  await expect(getButton(page, 'Plate Lookup')).toHaveCount(0);
  expect(await publishSpot(page)).toMatchObject({ year: 2019, plate: 'SGO911', rdwFilled: false });
});

test('a plate read from the photo links to the earlier spot in the form and on Spot Detail', async ({
  api,
  app,
  page,
}) => {
  const user = await api.createUser({ country: 'NL' });
  await api.createSpot(user, { plate: '12ABC3', caption: 'The first sighting' });
  await app.open({ user, scenario: { recognizedLines: PLATE_LINES } });
  await getButton(page, 'Add spot').click();
  await app.pickPhotos(getButton(page, 'Choose from library'), [await createPlatePhoto()]);
  await getButton(page, 'Photo 1, cover').waitFor();

  await getButton(page, 'Read plate from photo').click();
  await getButton(page, 'Use this spot’s photo').click();
  await expect(getButton(page, /^Seen before/)).toBeVisible();
  await publishSpot(page);
  await dismissReward(page);
  await getButton(page, /^Seen before/).click();

  await expect(page.getByText('The first sighting')).toBeVisible();
});

test('the Cover plates setting keeps the plate out of the published photo', async ({ api, app, page }) => {
  await app.open({ user: await api.createUser(), scenario: { recognizedLines: PLATE_LINES } });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'Settings').click();
  const coverSwitch = page.getByRole('switch', { name: 'Cover plates' });
  await coverSwitch.click();
  // The switch moves at once, and is disabled until the change is saved.
  await expect(coverSwitch).toBeChecked();
  await expect(coverSwitch).toBeEnabled();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Garage' }).click();

  await getButton(page, 'Add spot').click();
  await app.pickPhotos(getButton(page, 'Choose from library'), [await createPlatePhoto()]);
  await getButton(page, 'Set brand to Porsche').click();
  const spot = await publishSpot(page);

  const { rawPayload } = await api.sendRequest(null, { url: spot.photos[0].url });
  const [redChannel] = (await sharp(rawPayload).stats()).channels;
  expect(redChannel.max).toBeLessThan(128);
});

test('a plate cover is added, moved, resized and removed by hand', async ({ api, app, page }) => {
  await app.open({ user: await api.createUser(), scenario: { recognizedLines: PLATE_LINES } });
  await getButton(page, 'Add spot').click();
  await app.pickPhotos(getButton(page, 'Choose from library'), [await createPlatePhoto()]);
  await getButton(page, 'Crop photo 1').click();
  await page.getByRole('tab', { name: 'Cover plate' }).click();
  await getButton(page, 'Auto cover').click();
  await page.getByLabel('Plate cover 1').waitFor();
  await getButton(page, 'Remove').click();
  await getButton(page, 'Add cover').click();

  const { x, y, width, height } = (await page.getByLabel('Plate cover 1').boundingBox())!;
  await dragMouse(page, x + width - 12, y + height - 12, 60, 30);
  await dragMouse(page, x + width / 2, y + height / 2, -300, -300);
  await getButton(page, 'Done').click();
  await getButton(page, 'Set brand to Porsche').click();

  const { plateMasks } = (await publishSpot(page)).photos[0];
  expect(plateMasks).toMatchObject([{ x: 0, y: 0 }]);
  expect(plateMasks[0].w).toBeGreaterThan(0.3);
});
