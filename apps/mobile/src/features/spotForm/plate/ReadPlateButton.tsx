import ImageIcon from 'lucide-react-native/icons/image';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { ActivityIndicator, Keyboard } from 'react-native';
import { buildPhotoSourceActions } from '../../../components/photoSource/photoSources';
import { ActionSheet } from '../../../ui/ActionSheet';
import { Icon } from '../../../ui/Icon';
import { createStylesHook, radii, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useSpotFormValue } from '../spotFormStore';
import { PLATE_HEIGHT } from './DutchPlateField';
import type { PlateReading } from './usePlateReading';

export function ReadPlateButton({ reading, isReading }: { reading: PlateReading; isReading: boolean }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const photoCount = useSpotFormValue(({ draft }) => draft.photos.length);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  function openMenu(): void {
    Keyboard.dismiss();
    setIsMenuVisible(true);
  }

  const spotPhotosAction = {
    title: photoCount === 1 ? 'Use this spot’s photo' : 'Use this spot’s photos',
    icon: ImageIcon,
    onPress: reading.readSpotPhotos,
  };

  return (
    <>
      <Touchable
        aria-label="Read plate from photo"
        aria-busy={isReading}
        disabled={isReading}
        onPress={openMenu}
        style={styles.button}
      >
        {isReading ? <ActivityIndicator aria-hidden color={colors.text} /> : <Icon icon={ScanLine} size={24} />}
      </Touchable>
      <ActionSheet
        isVisible={isMenuVisible}
        title="Read plate from photo"
        actions={[...(photoCount > 0 ? [spotPhotosAction] : []), ...buildPhotoSourceActions(reading.readNewPhoto)]}
        onRequestClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    width: PLATE_HEIGHT,
    height: PLATE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceRaised,
  },
}));
