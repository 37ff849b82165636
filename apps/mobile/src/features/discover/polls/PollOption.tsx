import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { View } from 'react-native';
import type { SpotSummary } from '../../../api/types';
import { formatCarName } from '../../../components/formatCarName';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { createStylesHook, radii } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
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
        <Thumbnail source={spot} />
        <View style={styles.footer}>
          <View style={styles.titleRow}>
            <CarTitle spot={spot} variant="tileTitle" />
            {isChosen && <Icon icon={CircleCheck} color="accentText" />}
            {!isChosen && !isDisabled && <Icon icon={Circle} color="textSecondary" />}
          </View>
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
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  outline: { position: 'absolute', inset: 0, borderRadius: radii.panel, borderWidth: 2, borderColor: colors.accent },
  openButton: { position: 'absolute', top: 0, right: 0 },
}));
