import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';
import { pressButton, typeText } from '../../test/screenActions';
import { createSpotScenario, renderAppFromLink } from '../../test/socialSteps';

test('a link that starts the app has the tabs underneath', async () => {
  const { api, viewer, spot } = await createSpotScenario();
  await renderAppFromLink(api, viewer, `spots/${spot.id}`);
  await screen.findByText('@owner');

  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Garage' })).toBeOnTheScreen();
});

test('a link opens after sign-in and onboarding', async () => {
  const { api, owner } = await createSpotScenario();
  const { adapters } = await renderApp(api);
  await screen.findByLabelText('Email address');
  act(() => adapters.device.receiveUrl(`carspotting://users/${owner.id}`));

  typeText('Email address', 'new@example.com');
  await pressButton('Send me a code');
  await screen.findByLabelText('Sign-in code');
  typeText('Sign-in code', await api.getLatestSignInCode('new@example.com'));
  await screen.findByLabelText('Handle');
  typeText('Handle', 'newcomer');
  await pressButton('Open my garage');

  expect(await screen.findByLabelText('Follow @owner')).toBeOnTheScreen();
});

test('a malformed id shows Not available', async () => {
  const { api, viewer } = await createSpotScenario();

  await renderAppFromLink(api, viewer, 'spots/123');

  expect(await screen.findByText('Not available')).toBeOnTheScreen();
});
