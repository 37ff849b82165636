import { DarkTheme, DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useAdapters } from '../../services/ServicesContext';
import { useTheme, type Theme } from '../../ui/theme';
import { RootNavigator } from './RootNavigator';

function buildNavigationTheme({ colorScheme, colors }: Theme): NavigationTheme {
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background, card: colors.background } };
}

export function AppNavigation() {
  const theme = useTheme();
  const { device } = useAdapters();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => device.hideSplashScreen()}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
