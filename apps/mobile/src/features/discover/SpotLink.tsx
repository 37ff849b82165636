import type { SpotSummary } from '../../api/types';
import { formatCarName } from '../../components/formatCarName';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Touchable, type TouchableProps } from '../../ui/Touchable';

/** A button that opens `spot` in Spot Detail. Its default label is the car's name. */
export function SpotLink({ spot, ...props }: TouchableProps & { spot: SpotSummary }) {
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={formatCarName(spot)}
      onPress={() => navigation.navigate('SpotDetail', { spotId: spot.id })}
      {...props}
    />
  );
}
