import { fireEvent, screen } from '@testing-library/react-native';
import { CHIRON, createCommunity, F40, findPollOptions, GOLF, openDiscoverTab, renderDiscover } from '../discoverSteps';
import { pressButton } from '../screenActions';

test('acceptance check 6: Mark all read, once confirmed, takes three unread spots to 0', async () => {
  const { api, viewer } = await createCommunity([F40, CHIRON, GOLF]);
  const { adapters } = await renderDiscover(api, viewer);
  await screen.findByLabelText('3 unread');

  await pressButton('Mark all read');

  expect(await screen.findByLabelText('0 unread')).toBeOnTheScreen();
  expect(adapters.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
  expect(await api.fetchJson(viewer, '/v1/discover/new-spots')).toMatchObject({ unreadCount: 0 });
});

test('acceptance check 10: a vote for A shows the results, and the reopened poll keeps the choice', async () => {
  const { api, viewer } = await createCommunity([F40, CHIRON]);
  await api.runTask('openDailyPoll');
  const { restartApp } = await renderDiscover(api, viewer);

  fireEvent.press((await findPollOptions())[0]);
  await screen.findByRole('radio', { name: /, 100%$/ });
  await restartApp();
  await openDiscoverTab();

  const [optionA, optionB] = await findPollOptions();
  expect(optionA).toBeChecked();
  expect(optionA).toHaveAccessibleName(/, 100%$/);
  expect(optionB).toHaveAccessibleName(/, 0%$/);
});
