import { screen, waitFor } from '@testing-library/react-native';
import { renderOfflineGarage } from '../../../test/garageSteps';
import { pressButton } from '../../../test/screenActions';

/** Several times the reward sheet's presentation delay. */
const REWARD_ABSENCE_TIMEOUT_MS = 2000;

test('itemises the HP of a published spot', async () => {
  const { network } = await renderOfflineGarage([{ brandId: 'lamborghini', modelName: 'Miura', photoCount: 4 }]);

  network.setOnline(true);

  expect(await screen.findByText('+45 HP')).toBeOnTheScreen();
  for (const label of ['New spot', '3 extra photos', 'First Miura in the community']) {
    expect(screen.getByText(label)).toBeOnTheScreen();
  }
});

test('merges the spots of one upload run into one sheet', async () => {
  const { network, adapters } = await renderOfflineGarage([{}, {}, {}, {}, {}]);

  network.setOnline(true);

  expect(await screen.findByText('5 new spots')).toBeOnTheScreen();
  expect(screen.getByText('You reached level 2')).toBeOnTheScreen();
  expect(adapters.haptics.playFeedback.mock.calls).toEqual([['success']]);
});

test('does not return after Done', async () => {
  const { network } = await renderOfflineGarage([{}]);
  network.setOnline(true);

  await pressButton('Done');

  await waitFor(() => expect(screen.queryByText('Spot saved')).not.toBeOnTheScreen());
  await expect(screen.findByText('Spot saved', {}, { timeout: REWARD_ABSENCE_TIMEOUT_MS })).rejects.toThrow();
});

test.each([
  ['the spot form', ['Add spot'], 'Cancel'],
  ['the photo viewer', ['Porsche Unknown model', 'Open photo'], 'Close photo'],
])('waits until %s has closed', async (_name, openingButtons, closingButton) => {
  const { network } = await renderOfflineGarage([{}]);
  for (const name of openingButtons) await pressButton(name);

  network.setOnline(true);
  await waitFor(() => expect(screen.queryAllByText('Uploading', { includeHiddenElements: true }).length).toBe(0));
  await expect(screen.findByText('Spot saved', {}, { timeout: REWARD_ABSENCE_TIMEOUT_MS })).rejects.toThrow();
  await pressButton(closingButton);

  expect(await screen.findByText('Spot saved')).toBeOnTheScreen();
});
