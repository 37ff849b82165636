import { isSpecialRarity } from '@carspotting/domain/rarityTiers';
import type { SpotSummary } from '../../../api/types';
import { RarityDiamonds } from '../../../components/RarityDiamonds';
import { SpotRow } from '../../../components/SpotRow';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { RowPanel } from '../../../ui/Panel';
import { useHasLargeText } from '../../../ui/useTextScaledWidth';
import { Section } from '../Section';

const ROW_COUNT = 3;

export function FirstAppearancesSection({ spots }: { spots: SpotSummary[] }) {
  const navigation = useAppNavigation();
  const hasRoomForRarity = !useHasLargeText();
  return (
    <Section title="First appearances" onSeeAll={() => navigation.navigate('FirstAppearances')}>
      <RowPanel>
        {spots.slice(0, ROW_COUNT).map((spot) => (
          <SpotRow
            key={spot.id}
            spot={spot}
            caption={`@${spot.ownerHandle}`}
            onPress={() => navigation.navigate('SpotDetail', { spotId: spot.id })}
          >
            {hasRoomForRarity && isSpecialRarity(spot.rarity) && <RarityDiamonds rarity={spot.rarity} />}
          </SpotRow>
        ))}
      </RowPanel>
    </Section>
  );
}
