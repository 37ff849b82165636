import { StyleSheet, View, type ViewStyle } from 'react-native';

const LENGTH = 20;
const THICKNESS = 3;
const OUTSET = -THICKNESS - 1;

const top = { top: OUTSET, borderTopWidth: THICKNESS };
const bottom = { bottom: OUTSET, borderBottomWidth: THICKNESS };
const left = { left: OUTSET, borderLeftWidth: THICKNESS };
const right = { right: OUTSET, borderRightWidth: THICKNESS };
const horizontalCenter: ViewStyle = { left: '50%', marginLeft: -LENGTH / 2 };
const verticalCenter: ViewStyle = { top: '50%', marginTop: -LENGTH / 2 };

const HANDLE_STYLES: ViewStyle[][] = [
  [top, left],
  [top, horizontalCenter],
  [top, right],
  [verticalCenter, left],
  [verticalCenter, right],
  [bottom, left],
  [bottom, horizontalCenter],
  [bottom, right],
];

/** Marks the four corners and four edges of its parent. */
export function BoxHandles({ color }: { color: string }) {
  return HANDLE_STYLES.map((style, index) => (
    <View key={index} style={[styles.handle, style, { borderColor: color }]} />
  ));
}

const styles = StyleSheet.create({ handle: { position: 'absolute', width: LENGTH, height: LENGTH } });
