import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Carousel } from '../Carousel';
import { Section } from '../Section';
import { GarageCard, type PublicGarage } from './GarageCard';

export function PublicGaragesSection({ garages }: { garages: PublicGarage[] }) {
  const navigation = useAppNavigation();
  return (
    <Section title="Public garages" onSeeAll={() => navigation.navigate('PublicGarages')}>
      <Carousel
        items={garages}
        widthFraction={garages.length > 1 ? 0.82 : 1}
        getKey={(garage) => garage.owner.id}
        renderItem={(garage) => <GarageCard garage={garage} />}
      />
    </Section>
  );
}
