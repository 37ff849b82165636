import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { chooseSheetAction, pressButton } from '../../../test/screenActions';
import { createSpotScenario, renderAppFromLink, renderSpotDetail } from '../../../test/socialSteps';

async function renderOtherUsersSpot() {
  const scenario = await createSpotScenario();
  return { ...scenario, ...(await renderSpotDetail(scenario.api, scenario.viewer, scenario.spot.id)) };
}

function doubleTapPhoto() {
  const photo = screen.getByLabelText('Open photo');
  fireEvent.press(photo);
  fireEvent.press(photo);
}

describe('like', () => {
  test('shows in a list that was loaded earlier', async () => {
    const { api, viewer, owner } = await createSpotScenario();
    await renderAppFromLink(api, viewer, `users/${owner.id}`);
    await pressButton('Porsche 911');

    await pressButton('Like, 0 likes');
    await pressButton('Back');

    expect(await screen.findByLabelText('1 like, liked by you')).toBeOnTheScreen();
  });

  test('is given by a double tap, and kept by a second one', async () => {
    const { adapters } = await renderOtherUsersSpot();

    doubleTapPhoto();
    await screen.findByLabelText('Unlike, 1 like');
    await act(async () => doubleTapPhoto());

    expect(screen.getByLabelText('Unlike, 1 like')).toBeOnTheScreen();
    expect(adapters.haptics.playFeedback).toHaveBeenCalledWith('impact');
  });

  test('survives a restart offline and is sent on reconnection', async () => {
    const { api, viewer, network, restartApp } = await renderOtherUsersSpot();
    act(() => network.setOnline(false));
    await pressButton('Like, 0 likes');

    await restartApp();
    await screen.findByLabelText('Unlike, 1 like');
    act(() => network.setOnline(true));

    await waitFor(async () =>
      expect(await api.queryRows('select "userId" from "spotLike"')).toEqual([{ userId: viewer.id }]),
    );
  });
});

describe('save', () => {
  test('adds the spot to the Saved view of the garage', async () => {
    await renderOtherUsersSpot();

    await pressButton('Save to your garage');
    await pressButton('Back');
    fireEvent.press(await screen.findByText('Saved'));

    expect(await screen.findByLabelText('Porsche 911')).toBeOnTheScreen();
  });

  test('reverts offline and says why', async () => {
    const { network } = await renderOtherUsersSpot();
    act(() => network.setOnline(false));

    await pressButton('Save to your garage');

    expect(await screen.findByText(/^Couldn’t save this spot. No connection/)).toBeOnTheScreen();
    expect(await screen.findByLabelText('Save to your garage')).toBeOnTheScreen();
  });
});

describe('menu', () => {
  test.each([
    ['Hide spot', false],
    ['Unhide spot', true],
  ])('changes the owner’s spot with "%s"', async (actionName, wasHidden) => {
    const { api, owner, spot } = await createSpotScenario();
    await api.fetchJson(owner, `/v1/spots/${spot.id}`, { method: 'PATCH', payload: { hidden: wasHidden } });
    await renderSpotDetail(api, owner, spot.id);

    await pressButton('More actions');
    await chooseSheetAction(new RegExp(`^${actionName}`));

    await waitFor(() => expect(screen.queryByText('Only you can see this spot.') === null).toBe(wasHidden));
    expect(await api.queryRows('select hidden from spot')).toEqual([{ hidden: !wasHidden }]);
  });

  test('blocks the owner and leaves their spot', async () => {
    const { api, owner } = await renderOtherUsersSpot();

    await pressButton('More actions');
    await chooseSheetAction('Block @owner');

    expect(await screen.findByText('Add your first spot')).toBeOnTheScreen();
    expect(await api.queryRows('select "blockedId" from block')).toEqual([{ blockedId: owner.id }]);
  });
});
