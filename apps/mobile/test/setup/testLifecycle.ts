import { configure } from '@testing-library/react-native';
import { runCleanups } from '../cleanups';

configure({ asyncUtilTimeout: 30_000 });

// Responses of the real API arrive at any moment, outside act(). Tests wait for them with findBy and waitFor.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  jest.useRealTimers();
  await runCleanups();
});
