import { render, screen } from '@testing-library/react-native';
import { AppleAuthenticationButton, signInAsync } from 'expo-apple-authentication';
import { nativeAppleAuthentication } from './nativeAppleAuthentication';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: () => null,
  signInAsync: jest.fn(),
}));

test('returns the credential for the given nonce', async () => {
  signInAsync.mockImplementation(async ({ nonce }) => ({ identityToken: `jwt:${nonce}`, authorizationCode: 'code' }));

  expect(await nativeAppleAuthentication.signIn('n1')).toEqual({
    identityToken: 'jwt:n1',
    authorizationCode: 'code',
  });
});

test('resolves to null when the user cancels', async () => {
  signInAsync.mockRejectedValue(Object.assign(new Error('Canceled'), { code: 'ERR_REQUEST_CANCELED' }));

  expect(await nativeAppleAuthentication.signIn('n1')).toBeNull();
});

test('rejects a credential without a token', async () => {
  signInAsync.mockResolvedValue({ identityToken: null, authorizationCode: 'code' });

  await expect(nativeAppleAuthentication.signIn('n1')).rejects.toThrow('identityToken');
});

test('shows the white button on a dark screen', () => {
  const { WHITE } = jest.requireActual('expo-apple-authentication').AppleAuthenticationButtonStyle;

  render(<nativeAppleAuthentication.SignInButton colorScheme="dark" height={52} onPress={jest.fn()} />);

  expect(screen.UNSAFE_getByType(AppleAuthenticationButton).props.buttonStyle).toBe(WHITE);
});
