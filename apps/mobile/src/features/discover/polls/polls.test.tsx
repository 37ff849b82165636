import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DAY_MS } from '../../../../../api/src/services/durations';
import { CHIRON, createCommunity, F40, findPollOptions, renderDiscover } from '../../../../test/discoverSteps';

async function renderPoll() {
  const community = await createCommunity([F40, CHIRON]);
  await community.api.runTask('openDailyPoll');
  const app = await renderDiscover(community.api, community.viewer);
  const [optionA, optionB] = await findPollOptions();
  return { ...community, ...app, optionA, optionB };
}

test('ends on the later of two quick votes', async () => {
  const { optionA, optionB } = await renderPoll();

  fireEvent.press(optionA);
  fireEvent.press(optionB);

  await waitFor(() => expect(optionB).toHaveAccessibleName(/, 100%$/));
  expect(optionB).toBeChecked();
});

test('takes back a failed vote and says why', async () => {
  const { network, optionA } = await renderPoll();
  network.setOnline(false);

  fireEvent.press(optionA);

  expect(await screen.findByText(/^Couldn’t save your vote. No connection/)).toBeOnTheScreen();
  expect(optionA).not.toBeChecked();
});

test('closes the poll when a vote comes too late', async () => {
  const { api, optionA } = await renderPoll();
  await api.callHelper('clock.advanceTime', DAY_MS);

  fireEvent.press(optionA);

  expect(await screen.findByText(/This poll has closed/)).toBeOnTheScreen();
  expect(optionA).toBeDisabled();
});

test('withdraws the poll when an owner has turned private', async () => {
  const { api, owners, optionA } = await renderPoll();
  await api.updateUser(owners[0], { isPrivate: true });

  fireEvent.press(optionA);

  expect(await screen.findByText('This poll was withdrawn')).toBeOnTheScreen();
});
