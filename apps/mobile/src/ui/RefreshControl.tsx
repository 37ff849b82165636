import { RefreshControl as NativeRefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from './theme';

/** Pull to refresh in the theme's colours. On Android the scroll view passes itself in as `children`. */
export function RefreshControl(props: RefreshControlProps) {
  const { colors } = useTheme();
  return (
    <NativeRefreshControl
      tintColor={colors.textSecondary}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surfaceRaised}
      {...props}
    />
  );
}
