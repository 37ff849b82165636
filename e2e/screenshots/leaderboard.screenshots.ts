import { expect, test } from '../support/screenshotFixtures';

test('leaderboard', async ({ app, page, demo, captureScreenshot }) => {
  await app.open({ user: demo.mainUser });
  await page.getByRole('tab', { name: 'Profile' }).click();
  const releaseRoute = app.holdRoute('GET /v1/leaderboard');
  await page.getByRole('button', { name: 'Leaderboard' }).click();
  await captureScreenshot('leaderboard.loading');
  releaseRoute();
  await expect(page.getByLabel(/^Your rank/)).toBeVisible();
  await captureScreenshot('leaderboard.week');

  await page.getByRole('tab', { name: 'Overall' }).click();
  await page.getByRole('button', { name: 'Netherlands' }).click();
  await captureScreenshot('leaderboard.country');

  app.failRoute('GET /v1/leaderboard', { message: 'Something went wrong on our side. Please try again.' });
  await page.getByRole('button', { name: 'Friends' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreenshot('leaderboard.error');
});

test('leaderboard of a newcomer', async ({ app, api, page, captureScreenshot }) => {
  await api.pool.query(`
    insert into "user" (handle, country, hp)
    select 'longest_handle_' || lpad(n::text, 5, '0'), 'BE', 97531 - 7 * n from generate_series(1, 1200) n
  `);
  await api.runTask('refreshHpDistribution');
  await app.open({ user: await api.createUser({ country: 'GB', hp: 10 }) });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Leaderboard' }).click();
  await page.getByRole('button', { name: 'Friends' }).click();
  await captureScreenshot('leaderboard.empty');

  await page.getByRole('tab', { name: 'Overall' }).click();
  await captureScreenshot('leaderboard.friends');

  await page.getByRole('button', { name: 'Worldwide' }).click();
  await captureScreenshot('leaderboard.extremes');
  await page.getByText('@longest_handle_00006').evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await captureScreenshot('leaderboard.rows');
});
