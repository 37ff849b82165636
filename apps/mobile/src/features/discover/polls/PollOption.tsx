import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { View } from 'react-native';
import type { SpotSummary } from '../../../api/types';
import { formatCarName } from '../../../components/formatCarName';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { createStylesHook, radii } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { textStyles } from '../../../ui/typography';
import { CarTitle } from '../CarTitle';
import { Thumbnail } from '../Thumbnail';
import { PollResult } from './PollResult';

interface PollOptionProps {
  spot: SpotSummary;
  percentage: number | undefined;
  isChosen: boolean;
  isDisabled: boolean;
  onChoose: () => void;
}

export function PollOption({ spot, percentage, isChosen, isDisabled, onChoose }: PollOptionProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const carName = formatCarName(spot);
  return (
    <View style={styles.option}>
      <Touchable
        role="radio"
        aria-label={percentage === undefined ? carName : `${carName}, ${percentage}%`}
        aria-checked={isChosen}
        disabled={isDisabled}
        onPress={() => onChoose()}
        style={styles.card}
      >
        <Thumbnail source={spot}>
          {isChosen && (
            <View style={styles.check}>
              <Icon icon={Check} size={16} color="onAccent" />
            </View>
          )}
        </Thumbnail>
        <View style={styles.footer}>
          <CarTitle spot={spot} variant="tileTitle" />
          {percentage === undefined && !isDisabled && (
            <View style={styles.prompt}>
              <Icon icon={Circle} size={16} color={isChosen ? 'accentText' : 'textSecondary'} isFilled={isChosen} />
              <Text variant="captionStrong" color="textSecondary" maxFontSizeMultiplier={1.4}>
                This one
              </Text>
            </View>
          )}
          <PollResult percentage={percentage} isChosen={isChosen} />
        </View>
        {isChosen && <View style={styles.outline} />}
      </Touchable>
      <IconButton
        icon={Maximize2}
        label={`Open ${carName}`}
        variant="onPhoto"
        diameter={26}
        onPress={() => navigation.navigate('SpotDetail', { spotId: spot.id })}
        style={styles.openButton}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  option: { flex: 1 },
  card: { overflow: 'hidden', borderRadius: radii.panel, backgroundColor: colors.surface },
  footer: { paddingHorizontal: 12, paddingVertical: 10 },
  // As tall as the result that replaces it.
  prompt: { minHeight: textStyles.heading.lineHeight, flexDirection: 'row', alignItems: 'center', gap: 6 },
  check: {
    position: 'absolute',
    top: 9,
    left: 9,
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  outline: { position: 'absolute', inset: 0, borderRadius: radii.panel, borderWidth: 2, borderColor: colors.accent },
  openButton: { position: 'absolute', top: 0, right: 0 },
}));
