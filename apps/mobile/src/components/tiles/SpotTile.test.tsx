import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { waitUntilQueuesAreEmpty } from '../../../test/queueHelpers';
import { startSignedInServices } from '../../../test/startServices';
import { ServicesProvider } from '../../services/ServicesContext';
import { SpotTile } from './SpotTile';

test('tells a screen reader the like count with the name of the car', async () => {
  const { api, services } = await startSignedInServices();
  const spot = { ...(await api.createSpot(await api.createUser())), likeCount: 3 };

  render(
    <ServicesProvider services={services}>
      <NavigationContainer>
        <SpotTile spot={spot} />
      </NavigationContainer>
    </ServicesProvider>,
  );

  expect(await screen.findByLabelText('Porsche Unknown model')).toHaveAccessibilityValue({ text: '3 likes' });
});

test('a like re-renders only the tile of its spot', async () => {
  const { api, account, services } = await startSignedInServices();
  const owner = await api.createUser();
  const spots = await Promise.all([api.createSpot(owner), api.createSpot(owner), api.createSpot(owner)]);
  const renderedSpotIds = new Set<string>();
  const tiles = spots.map((spot) => (
    <Profiler key={spot.id} id={spot.id} onRender={(spotId) => renderedSpotIds.add(spotId)}>
      <SpotTile spot={spot} />
    </Profiler>
  ));
  render(
    <ServicesProvider services={services}>
      <NavigationContainer>{tiles}</NavigationContainer>
    </ServicesProvider>,
  );
  await screen.findAllByLabelText('Porsche Unknown model');
  renderedSpotIds.clear();

  await act(() => account.reactions.setLiked(spots[1], true));
  await waitUntilQueuesAreEmpty(account);

  expect(screen.getByLabelText('1 like, liked by you')).toBeOnTheScreen();
  expect([...renderedSpotIds]).toEqual([spots[1].id]);
});
