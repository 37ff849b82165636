import { Alert } from 'react-native';
import { nativeDialogs } from './nativeDialogs';

test.each([
  ['confirmed', true, (buttons) => buttons.find(({ text }) => text === 'Delete').onPress()],
  ['cancelled', false, (buttons) => buttons.find(({ text }) => text === 'Cancel').onPress()],
  ['dismissed', false, (_buttons, options) => options.onDismiss()],
])('a %s dialog resolves to %s', async (_action, expectedResult, answerDialog) => {
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons, options) => answerDialog(buttons, options));

  expect(await nativeDialogs.requestConfirmation({ title: 'Delete?', confirmLabel: 'Delete' })).toBe(expectedResult);
});
