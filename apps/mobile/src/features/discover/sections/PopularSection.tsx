import type { SpotSummary } from '../../../api/types';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Carousel } from '../Carousel';
import { Section } from '../Section';
import { RankedCard } from './RankedCard';

export function PopularSection({ spots }: { spots: SpotSummary[] }) {
  const navigation = useAppNavigation();
  return (
    <Section title="Popular" onSeeAll={() => navigation.navigate('PopularSpots')}>
      <Carousel
        items={spots}
        widthFraction={spots.length > 1 ? 0.82 : 1}
        getKey={(spot) => spot.id}
        renderItem={(spot, index) => <RankedCard spot={spot} rank={index + 1} />}
      />
    </Section>
  );
}
