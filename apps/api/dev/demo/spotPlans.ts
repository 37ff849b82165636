import type { SpotVisibility } from '@carspotting/domain/spotFields';
import { DEMO_ACCOUNTS, MAIN_DEMO_ACCOUNT, type DemoAccount } from './demoAccounts';
import { MAIN_GARAGE_SIZE, type DemoCar } from './demoCar';
import { calculatePastTime, getCyclicItem, type DemoContext } from './demoContext';
import { listDemoLocations, type DemoLocation } from './demoLocations';
import { DEMO_STORIES, type DemoStory } from './demoStories';
import { addRepeatedSighting } from './repeatedSighting';

const OTHER_ACCOUNTS = DEMO_ACCOUNTS.filter((account) => account !== MAIN_DEMO_ACCOUNT);

/** Indexes in the list of cars. */
const CLOSE_UP_INDEXES = [0, 2, 20, 21, 25, 28];
const NO_LOCATION_INDEXES = [11, 31, 42, 53];
const FOLLOWERS_ONLY_INDEXES = [13, 47];

/** Who spots a car, when and where. */
export interface SpotPlan {
  car: DemoCar;
  ownerHandle: string;
  time: Date;
  location: DemoLocation;
  hasLocation: boolean;
  hasCloseUps: boolean;
  visibility: SpotVisibility;
  story: DemoStory;
}

interface Assignment {
  owner: DemoAccount;
  /** Selects one of the locations of the owner's country. */
  locationIndex: number;
  daysAgo: number;
}

function assignCar(carIndex: number): Assignment {
  if (carIndex < MAIN_GARAGE_SIZE) {
    return { owner: MAIN_DEMO_ACCOUNT, locationIndex: carIndex, daysAgo: carIndex < 2 ? carIndex : carIndex * 2 };
  }
  const index = carIndex - MAIN_GARAGE_SIZE;
  return {
    owner: getCyclicItem(OTHER_ACCOUNTS, index),
    locationIndex: Math.floor(index / OTHER_ACCOUNTS.length),
    // Four spots today, four yesterday, then about one a day.
    daysAgo: index < 8 ? Math.floor(index / 4) : Math.floor((index - 5) * 0.8),
  };
}

/** Plans one spot for each of `cars` and a second one for one car, oldest first. */
export function planSpots(context: DemoContext, cars: DemoCar[]): SpotPlan[] {
  const plans = cars.map((car, index): SpotPlan => {
    const { owner, locationIndex, daysAgo } = assignCar(index);
    // Steps of 0.37 spread consecutive indexes over the day.
    const dayFraction = (0.9 + index * 0.37) % 1;
    return {
      car,
      ownerHandle: owner.handle,
      time: calculatePastTime(context, daysAgo, dayFraction),
      location: getCyclicItem(listDemoLocations(owner.country), locationIndex),
      hasLocation: !NO_LOCATION_INDEXES.includes(index),
      hasCloseUps: CLOSE_UP_INDEXES.includes(index),
      visibility: FOLLOWERS_ONLY_INDEXES.includes(index) ? 'followers' : 'public',
      story: getCyclicItem(DEMO_STORIES, index),
    };
  });
  return addRepeatedSighting(context, plans).sort((first, second) => first.time.getTime() - second.time.getTime());
}
