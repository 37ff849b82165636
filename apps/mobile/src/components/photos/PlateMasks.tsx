import type { Box } from '@carspotting/domain/photoEdits';
import { View } from 'react-native';
import { fixedColors } from '../../ui/theme';
import { buildBoxStyle } from './boxStyle';

/** Draws `masks` as the API paints them. The parent has the size of the whole photo. */
export function PlateMasks({ masks }: { masks: Box[] }) {
  return masks.map((mask, index) => (
    <View key={index} style={[buildBoxStyle(mask), { backgroundColor: fixedColors.plateMask }]} />
  ));
}
