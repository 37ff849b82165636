import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import { nativeHaptics } from './nativeHaptics';

jest.mock('expo-haptics');

const playSuccessEffect = Platform.select({
  ios: Haptics.notificationAsync,
  android: Haptics.performAndroidHapticsAsync,
});

beforeEach(() => jest.clearAllMocks());

test("plays feedback with the platform's own engine", () => {
  playSuccessEffect.mockResolvedValue();

  nativeHaptics.playFeedback('success');

  expect(playSuccessEffect).toHaveBeenCalledTimes(1);
});

test('handles the rejection of an effect that the system lacks', () => {
  const rejection = Promise.reject(new Error('Not supported'));
  const addRejectionHandler = jest.spyOn(rejection, 'catch');
  playSuccessEffect.mockReturnValue(rejection);

  nativeHaptics.playFeedback('success');

  expect(addRejectionHandler).toHaveBeenCalled();
});
