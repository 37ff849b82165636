import { formatModelName } from '@carspotting/domain/spotFields';
import { getRarityRank, isSpecialRarity } from '@carspotting/domain/rarityTiers';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';
import { getErrorMessage } from '../../api/apiError';
import type { Spot } from '../../api/types';
import { CardPrompt } from '../../components/cards/CardPrompt';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useCardCreation } from '../../services/cards/useCardCreation';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { createStylesHook, radii } from '../../ui/theme';

/** Offers the card of the rarest of `spots`. For a special tier that is the main action. */
export function RewardActions({ spots, onClose }: { spots: Spot[]; onClose: () => void }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const creation = useCardCreation();
  const [spot] = [...spots].sort((first, second) => getRarityRank(second.rarity) - getRarityRank(first.rarity));
  if (!spot) return null;
  const isSpecial = isSpecialRarity(spot.rarity);

  function revealCard({ spotId }: { spotId: string }): void {
    onClose();
    navigation.navigate('Card', { spotId, shouldReveal: true });
  }

  return (
    <View style={styles.actions}>
      {isSpecial && (
        <View style={styles.prompt}>
          <CardPrompt
            rarity={spot.rarity}
            title={`Your ${formatModelName(spot)} is ${spot.rarity}`}
            message="Turn it into a foil card."
          />
        </View>
      )}
      {creation.error && <ErrorText message={getErrorMessage(creation.error)} />}
      <Button
        label="Make card"
        icon={Sparkles}
        variant={isSpecial ? 'primary' : 'secondary'}
        isBusy={creation.isPending}
        onPress={() => creation.mutate(spot.id, { onSuccess: revealCard })}
      />
      <Button label="Done" variant={isSpecial ? 'secondary' : 'primary'} onPress={onClose} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  actions: { marginTop: 18, gap: 8 },
  prompt: { marginBottom: 8, padding: 12, borderRadius: radii.tile, borderWidth: 1, borderColor: colors.border },
}));
