import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStylesHook, radii } from './theme';

export function Panel({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.panel, styles.padded, style]} {...props} />;
}

/** A panel of rows with a divider between them. */
export function RowPanel({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.panel, styles.rows]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: { borderRadius: radii.panel, backgroundColor: colors.surface },
  padded: { padding: 14 },
  rows: { paddingHorizontal: 14 },
  divider: { height: 1, backgroundColor: colors.border },
}));
