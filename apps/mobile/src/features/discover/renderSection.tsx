import type { ReactNode } from 'react';
import { MapPreview } from '../../components/map/MapPreview';
import { CarOfDaySection } from './carOfDay/CarOfDaySection';
import type { DiscoverSection } from './discoverQuery';
import { NewSpotsSection } from './newSpots/NewSpotsSection';
import { PollCard } from './polls/PollCard';
import { Section } from './Section';
import { FirstAppearancesSection } from './sections/FirstAppearancesSection';
import { PopularSection } from './sections/PopularSection';
import { PublicGaragesSection } from './sections/PublicGaragesSection';
import { ThenAndNowSection } from './sections/ThenAndNowSection';
import { UpCloseSection } from './upClose/UpCloseSection';

/** Returns a falsy value for a type that only a newer server knows, and for a cached section that a block emptied. */
export function renderSection(section: DiscoverSection): ReactNode {
  switch (section.type) {
    case 'newSpots':
      return <NewSpotsSection key={section.type} newSpots={section} />;
    case 'popular':
      return section.spots.length > 0 && <PopularSection key={section.type} spots={section.spots} />;
    case 'carOfDay':
      return <CarOfDaySection key={section.type} winner={section.winner} ballot={section.ballot} />;
    case 'map':
      return (
        section.pins.features.length > 0 && (
          <Section key={section.type} title="On the map">
            <MapPreview preview={section} />
          </Section>
        )
      );
    case 'thenAndNow':
      return section.pairs.length > 0 && <ThenAndNowSection key={section.type} pairs={section.pairs} />;
    case 'poll':
      return section.polls.length > 0 && section.polls.map((poll) => <PollCard key={poll.id} poll={poll} />);
    case 'publicGarages':
      return section.garages.length > 0 && <PublicGaragesSection key={section.type} garages={section.garages} />;
    case 'firstAppearances':
      return section.spots.length > 0 && <FirstAppearancesSection key={section.type} spots={section.spots} />;
    case 'upClose':
      return section.spots.length > 0 && <UpCloseSection key={section.type} spots={section.spots} />;
    default:
      return null;
  }
}
