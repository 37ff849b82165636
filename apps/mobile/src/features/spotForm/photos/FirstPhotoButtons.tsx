import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { View } from 'react-native';
import type { PhotoSource } from '../../../components/photoSource/photoSources';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createStylesHook, radii } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

const SOURCES = [
  { source: 'camera', label: 'Take photo', icon: Camera },
  { source: 'library', label: 'Choose from library', icon: Images },
] as const;

/** Takes the place of the grid while the form has no photo. */
export function FirstPhotoButtons({ onChoose }: { onChoose: (source: PhotoSource) => void }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {SOURCES.map(({ source, label, icon }) => (
        <Touchable key={source} aria-label={label} onPress={() => onChoose(source)} style={styles.button}>
          <View style={styles.disc}>
            <Icon icon={icon} size={24} color="accentText" />
          </View>
          <Text variant="captionStrong" align="center" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', gap: 8 },
  button: {
    flex: 1,
    minHeight: 116,
    paddingHorizontal: 6,
    paddingTop: 20,
    paddingBottom: 12,
    alignItems: 'center',
    gap: 10,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  disc: { padding: 12, borderRadius: radii.pill, backgroundColor: colors.accentSurface },
}));
