import { listBrands } from '../../packages/domain/src/catalog/catalog';
import { expect, test } from '../support/fixtures';

const MAX_MOUNTED_TILE_COUNT = 60;

/** Copies the spot `$1` and its photo row `$4` times for each brand in `$3`, and saves the copies for the user `$2`. */
const SAVE_SPOT_COPIES_SQL = `
  with copy as (
    insert into spot
    select (jsonb_populate_record(spot, jsonb_build_object('id', gen_random_uuid(), 'brandId', "copyBrandId"))).*
    from spot, unnest($3::text[]) "copyBrandId", generate_series(1, $4) where spot.id = $1
    returning id, "brandId"
  ), photo_copy as (
    insert into photo
    select (jsonb_populate_record(photo, jsonb_build_object('id', gen_random_uuid(), 'spotId', copy.id))).*
    from photo, copy where photo."spotId" = $1
  )
  insert into "savedSpot" ("userId", "spotId", "brandId", "createdAt") select $2, id, "brandId", now() from copy`;

test('acceptance check 8: the comments of a blocked user are hidden', async ({ api, app, page }) => {
  const owner = await api.createUser();
  const spot = await api.createSpot(owner);
  const postComment = (author, text) =>
    api.fetchJson(author, `/v1/spots/${spot.id}/comments`, { method: 'POST', payload: { text } });
  await postComment(owner, 'Thanks for looking');
  await postComment(await api.createUser({ handle: 'spammer' }), 'Buy my rims');
  await app.open({ user: await api.createUser(), path: `/spots/${spot.id}` });
  await page.getByRole('button', { name: 'Open 2 comments' }).click();
  await expect(page.getByText('Buy my rims').filter({ visible: true })).toBeVisible();

  await page.getByRole('button', { name: 'Actions for the comment by @spammer' }).click();
  await page.getByRole('button', { name: 'Block @spammer' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Block' }).click();

  await expect(page.getByText('Buy my rims')).toHaveCount(0);
  await expect(page.getByText('Thanks for looking').filter({ visible: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Open 1 comment' })).toBeVisible();
});

test.describe('2,000 saved spots', () => {
  const findFirstBrand = (letter: string) => listBrands().find((brand) => brand.letter === letter);

  test.beforeEach(async ({ api, app, page }) => {
    const user = await api.createUser();
    const spot = await api.createSpot(await api.createUser());
    const brandIds = [...'ABCDFGHIJKLMNOPRSTVZ'].map((letter) => findFirstBrand(letter).id);
    await api.pool.query(SAVE_SPOT_COPIES_SQL, [spot.id, user.id, brandIds, 100]);
    await app.open({ user });
    await page.getByRole('tab', { name: 'Saved' }).click();
  });

  test('a drag on the A–Z index shows that letter, with few tiles mounted', async ({ page }) => {
    const brandName = findFirstBrand('R').name;

    await page.getByRole('slider').getByText('A', { exact: true }).hover();
    await page.mouse.down();
    for (const letter of 'FMR') await page.getByRole('slider').getByText(letter, { exact: true }).hover();
    await page.mouse.up();

    await expect(page.getByRole('heading', { name: brandName })).toBeInViewport();
    await expect(page.getByRole('button', { name: `${brandName} Unknown model` }).first()).toBeAttached();
    expect(await page.getByRole('button', { name: /Unknown model$/ }).count()).toBeLessThan(MAX_MOUNTED_TILE_COUNT);
  });

  test('scrolling up from a letter loads the last page of the previous brand', async ({ page }) => {
    await page.getByRole('slider').getByText('R', { exact: true }).click();
    await expect(page.getByRole('heading', { name: findFirstBrand('R').name })).toBeInViewport();

    await page.getByTestId('brandGroupList').hover();
    await page.mouse.wheel(0, -400);

    await expect(
      page.getByRole('button', { name: `${findFirstBrand('P').name} Unknown model` }).first(),
    ).toBeAttached();
  });
});
