import { StackActions } from '@react-navigation/native';
import type { AppRoute } from './routes';
import type { AppNavigation } from './useAppNavigation';

/** Opens `route` above the current screen, so that Back returns to it. For a tab, it closes the screens above it. */
export function openRoute(navigation: AppNavigation, { name, params }: AppRoute): void {
  navigation.dispatch(name === 'Tabs' ? StackActions.popTo(name, params) : StackActions.push(name, params));
}
