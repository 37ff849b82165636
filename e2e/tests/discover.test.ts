import { expect, test as base } from '../support/fixtures';
import { dragMouse } from '../support/gestures';

const test = base.extend({
  /** Opens Discover on three unread spots of three owners. The Golf is the top card. */
  async openDiscover({ api, app, page }, use) {
    await api.createSpot(await api.createUser(), { brandId: 'ferrari', modelName: 'F40', photoCount: 3 });
    await api.createSpot(await api.createUser(), { brandId: 'bugatti', modelName: 'Chiron' });
    await api.createSpot(await api.createUser(), { brandId: 'volkswagen', modelName: 'Golf' });
    await api.runTask('openDailyPoll');
    const user = await api.createUser();
    await use(async () => {
      await app.open({ user });
      await page.getByRole('tab', { name: 'Discover' }).click();
      await expect(page.getByRole('img', { name: '3 unread' })).toBeVisible();
      return user;
    });
  },
});

async function dragCard(page, carName: string, distance: number) {
  const card = page.getByRole('button', { name: new RegExp(`^New spot: ${carName}`) });
  // `hover` waits for the card's animation.
  await card.hover();
  const { x, y, width, height } = await card.boundingBox();
  await dragMouse(page, x + width / 2, y + height / 2, distance, 0);
}

test('acceptance check 6: Mark all read, once confirmed, takes three unread spots to 0', async ({
  api,
  page,
  openDiscover,
}) => {
  const user = await openDiscover();

  await page.getByRole('button', { name: 'Mark all read' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Mark all read' }).click();

  await expect(page.getByRole('img', { name: '0 unread' })).toBeVisible();
  expect(await api.fetchJson(user, '/v1/discover/new-spots')).toMatchObject({ unreadCount: 0 });
});

test('acceptance check 10: a vote for A shows the results, and the reopened poll keeps the choice', async ({
  app,
  page,
  openDiscover,
}) => {
  await openDiscover();

  await page.getByRole('radio').first().click();
  await expect(page.getByRole('radio').first().getByText('100%')).toBeVisible();
  await app.restart();
  await page.getByRole('tab', { name: 'Discover' }).click();

  await expect(page.getByRole('radio', { name: /, 100%$/ })).toBeChecked();
  await expect(page.getByRole('radio').last()).not.toBeChecked();
});

test('a swipe to either side marks the top card read, and Undo returns it', async ({ api, page, openDiscover }) => {
  const user = await openDiscover();

  await dragCard(page, 'Volkswagen Golf', 160);
  await dragCard(page, 'Bugatti Chiron', -160);
  await expect(page.getByRole('img', { name: '1 unread' })).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByRole('button', { name: /^New spot: Bugatti Chiron/ })).toBeInViewport({ ratio: 1 });
  await expect.poll(() => api.fetchJson(user, '/v1/discover/new-spots')).toMatchObject({ unreadCount: 2 });
});

test.describe('a story', () => {
  // From here on, the page's time passes only when a test runs its clock.
  test.beforeEach(async ({ page, openDiscover }) => {
    await page.clock.install();
    await openDiscover();
    await page.clock.pauseAt(Date.now() + 60_000);
    await page.getByRole('button', { name: /^Story: Ferrari F40/ }).click();
  });

  async function runClockUntilPhoto(page, photoNumber: number) {
    await expect(async () => {
      await page.clock.runFor(1000);
      expect(await page.getByRole('progressbar', { name: `Photo ${photoNumber} of 3` }).isVisible()).toBe(true);
    }).toPass({ intervals: [50] });
  }

  test('advances by itself', async ({ page }) => {
    await expect(page.getByRole('progressbar', { name: 'Photo 1 of 3' })).toBeVisible();

    await runClockUntilPhoto(page, 2);
  });

  test('does not advance while it is held', async ({ page }) => {
    // The second photo loads while the first is shown, so its time starts at once.
    await runClockUntilPhoto(page, 2);
    await page.getByRole('button', { name: 'Next photo' }).hover();

    await page.mouse.down();
    await page.clock.runFor(500);
    await page.clock.fastForward(60_000);
    await page.mouse.up();

    await expect(page.getByRole('progressbar', { name: 'Photo 2 of 3' })).toBeVisible();
  });
});
