import type { DiscoverSectionType } from '@carspotting/domain/flags';
import type { ApiDependencies } from '../../dependencies';
import { getCalendarDay } from '../../services/calendarDays';
import { getBallot } from '../../services/carOfDay/ballot';
import { findVisibleWinner } from '../../services/carOfDay/winners';
import { getFlags } from '../../services/flags';
import { findDiscoverPreview } from '../../services/maps/mapPreview';
import { listOpenPolls } from '../../services/polls/polls';
import type { Viewer } from '../../services/viewer';
import type { Discover, DiscoverSection } from './discoverSchemas';
import { listFirstAppearances, listUpCloseSpots } from './featuredSpots';
import { getNewSpots } from './newSpots';
import { getPopularSpots } from './popularSpots';
import { listPublicGarages } from './publicGarages';
import { listThenAndNowPairs } from './thenAndNow';

const SPOT_ROW_SIZE = 10;
/** For rows whose items hold several photos. */
const SHORT_ROW_SIZE = 6;

/** Resolves to null when the section has no content for the viewer. */
type SectionLoader = (dependencies: ApiDependencies, viewer: Viewer) => Promise<DiscoverSection | null>;

const SECTION_LOADERS: Record<DiscoverSectionType, SectionLoader> = {
  async newSpots(dependencies, viewer) {
    const newSpots = await getNewSpots(dependencies, viewer);
    return newSpots.spots.length > 0 ? { type: 'newSpots', ...newSpots } : null;
  },
  async popular(dependencies, viewer) {
    const popular = await getPopularSpots(dependencies, viewer, SPOT_ROW_SIZE);
    return popular.spots.length > 0 ? { type: 'popular', ...popular } : null;
  },
  async carOfDay(dependencies, viewer) {
    const [winner, ballot] = await Promise.all([
      findVisibleWinner(dependencies.db, viewer, getCalendarDay(dependencies, -1).date),
      getBallot(dependencies, viewer, { pageSize: SPOT_ROW_SIZE }),
    ]);
    return winner || ballot.items.length > 0 ? { type: 'carOfDay', winner, ballot } : null;
  },
  async map({ db }, viewer) {
    const preview = await findDiscoverPreview(db, viewer);
    return preview && { type: 'map', ...preview };
  },
  async thenAndNow(dependencies, viewer) {
    const pairs = await listThenAndNowPairs(dependencies, viewer);
    return pairs.length > 0 ? { type: 'thenAndNow', pairs } : null;
  },
  async poll({ db, clock }, viewer) {
    const polls = await listOpenPolls(db, viewer, clock.getCurrentTime());
    return polls.length > 0 ? { type: 'poll', polls } : null;
  },
  async publicGarages({ db }, viewer) {
    const { items } = await listPublicGarages(db, viewer, { pageSize: SHORT_ROW_SIZE });
    return items.length > 0 ? { type: 'publicGarages', garages: items } : null;
  },
  async firstAppearances({ db }, viewer) {
    const { items } = await listFirstAppearances(db, viewer, { pageSize: SPOT_ROW_SIZE });
    return items.length > 0 ? { type: 'firstAppearances', spots: items } : null;
  },
  async upClose({ db }, viewer) {
    const { items } = await listUpCloseSpots(db, viewer, { pageSize: SHORT_ROW_SIZE });
    return items.length > 0 ? { type: 'upClose', spots: items } : null;
  },
};

/** Loads the sections that the `discover.sections` flag names, in its order, and omits the empty ones. */
export async function getDiscover(dependencies: ApiDependencies, viewer: Viewer): Promise<Discover> {
  const serverTime = dependencies.clock.getCurrentTime().toISOString();
  const sectionTypes = [...new Set((await getFlags(dependencies))['discover.sections'])];
  const sections = await Promise.all(sectionTypes.map((type) => SECTION_LOADERS[type](dependencies, viewer)));
  return { serverTime, sections: sections.filter((section) => section !== null) };
}
