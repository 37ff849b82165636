import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Button } from './Button';
import { ToastProvider, useToast, useToastClearance } from './Toast';

function PostButton({ clearance }) {
  const showToast = useToast();
  useToastClearance(clearance);
  return <Button label="Post" onPress={() => showToast('Posted')} />;
}

const buildScreen = (clearance = 0) => (
  <SafeAreaProvider>
    <ToastProvider>
      <PostButton clearance={clearance} />
    </ToastProvider>
  </SafeAreaProvider>
);

const getToastBottom = () => StyleSheet.flatten(screen.getByTestId('toast').props.style).bottom;

test('hides the toast when it is dismissed', () => {
  render(buildScreen());
  fireEvent.press(screen.getByRole('button', { name: 'Post' }));

  fireEvent.press(screen.getByRole('button', { name: 'Dismiss message' }));

  expect(screen.queryByText('Posted')).not.toBeOnTheScreen();
});

test('raises the toast by the clearance', () => {
  render(buildScreen());
  fireEvent.press(screen.getByRole('button', { name: 'Post' }));
  const initialBottom = getToastBottom();

  screen.rerender(buildScreen(60));

  expect(getToastBottom()).toBe(initialBottom + 60);
});
