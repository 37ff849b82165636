import type { Spot } from '../../../api/types';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Carousel } from '../Carousel';
import { Section } from '../Section';
import { StoryCard } from './StoryCard';

export function UpCloseSection({ spots }: { spots: Spot[] }) {
  const navigation = useAppNavigation();
  return (
    <Section title="Up close" onSeeAll={() => navigation.navigate('UpClose')}>
      <Carousel
        items={spots}
        widthFraction={0.46}
        getKey={(spot) => spot.id}
        renderItem={(spot) => <StoryCard spot={spot} playlist={spots} />}
      />
    </Section>
  );
}
