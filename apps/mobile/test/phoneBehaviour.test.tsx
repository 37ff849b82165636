// Behaviour that only a phone shows, tested through the props that the native views receive.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { AppProviders } from '../src/AppProviders';
import { AppMap } from '../src/components/map/AppMap';
import { RemoteImage } from '../src/components/RemoteImage';
import { Button } from '../src/ui/Button';
import { ErrorText } from '../src/ui/ErrorText';
import { FullScreenModal } from '../src/ui/FullScreenModal';
import { Text } from '../src/ui/Text';
import { useToast } from '../src/ui/Toast';
import { startSignedInServices } from './startServices';

async function renderWithServices(element: ReactElement) {
  const app = await startSignedInServices();
  render(<AppProviders services={app.services}>{element}</AppProviders>);
  return app;
}

describe('a failed load', () => {
  const photo = <RemoteImage url="https://api.example.com/photo.webp" />;
  const getImage = () => screen.UNSAFE_getByType(Image).instance;
  const failImage = () => act(() => getImage().props.onError({ error: 'No connection' }));

  test('of an image is repeated on reconnection', async () => {
    const { network } = await renderWithServices(photo);
    await act(async () => network.setOnline(false));
    const failedImage = getImage();
    failImage();

    await act(async () => network.setOnline(true));

    await waitFor(() => expect(getImage() === failedImage).toBe(false));
  });

  test('of an image is repeated on a return to the foreground', async () => {
    const { adapters } = await renderWithServices(photo);
    const failedImage = getImage();
    failImage();

    await act(async () => adapters.device.setForeground(true));

    expect(getImage() === failedImage).toBe(false);
  });

  test('of a map preview is repeated on reconnection', async () => {
    const camera = { center: { lat: 52, lng: 5 }, zoom: 5 };
    const { network } = await renderWithServices(<AppMap isInteractive={false} initialCamera={camera} />);
    await act(async () => network.setOnline(false));
    fireEvent(screen.getByTestId('map'), 'loadError');
    expect(screen.getByText('Map unavailable')).toBeOnTheScreen();

    await act(async () => network.setOnline(true));

    expect(await screen.findByTestId('map')).toBeOnTheScreen();
  });
});

describe('the keyboard', () => {
  function ToastButton() {
    const showToast = useToast();
    return <Button label="Post" onPress={() => showToast('Posted')} />;
  }

  test('does not cover a toast', async () => {
    const keyboardHeight = 300;
    useKeyboardState.mockImplementation((selector) => selector({ isVisible: true, height: keyboardHeight }));
    await renderWithServices(<ToastButton />);

    fireEvent.press(screen.getByRole('button', { name: 'Post' }));

    expect(screen.getByTestId('toast').props.style.at(-1).bottom).toBeGreaterThan(keyboardHeight);
  });

  test('closes when a modal opens', () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    render(
      <FullScreenModal isVisible accessibilityLabel="Brand" onRequestClose={() => {}}>
        <Text>Brand</Text>
      </FullScreenModal>,
    );

    expect(dismissKeyboard).toHaveBeenCalled();
  });
});

test('VoiceOver announces an error when it appears', () => {
  render(<ErrorText message={null} />);

  screen.rerender(<ErrorText message="That code is wrong." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('That code is wrong.');
});

test('nested text sets no line height of its own', () => {
  render(
    <Text variant="heading">
      1,250 <Text variant="badge">HP</Text>
    </Text>,
  );

  expect(screen.getByText('HP')).toHaveStyle({ fontSize: 12, lineHeight: undefined });
});
