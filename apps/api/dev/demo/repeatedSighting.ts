import { MAIN_DEMO_ACCOUNT } from './demoAccounts';
import { calculatePastTime, getCyclicItem, type DemoContext } from './demoContext';
import { listDemoLocations } from './demoLocations';
import type { SpotPlan } from './spotPlans';

/** The fake registry's Porsche 911. */
const PLATE = '12ABC3';
const EARLIER_SIGHTING_DAYS_AGO = 27;

/** Gives the main account's first Porsche 911 a plate and an earlier spot in another town, so that it was seen before. */
export function addRepeatedSighting(context: DemoContext, plans: SpotPlan[]): SpotPlan[] {
  const plan = plans.find(
    ({ ownerHandle, car }) => ownerHandle === MAIN_DEMO_ACCOUNT.handle && car.fields.modelName === '911',
  );
  if (!plan) return plans;

  const lookupFields = {
    plate: PLATE,
    lookupFilledFields: ['brandId', 'modelName'],
    likelyEdition: plan.car.fields.trim,
  };
  const car = { ...plan.car, fields: { ...plan.car.fields, ...lookupFields } };
  const otherLocations = listDemoLocations(MAIN_DEMO_ACCOUNT.country).filter(
    ({ localityName }) => localityName !== plan.location.localityName,
  );
  const earlierPlan: SpotPlan = {
    ...plan,
    car,
    time: calculatePastTime(context, EARLIER_SIGHTING_DAYS_AGO, 0.5),
    location: getCyclicItem(otherLocations, 0),
    hasCloseUps: false,
    story: { caption: null, tags: [] },
  };
  return [...plans.map((otherPlan) => (otherPlan === plan ? { ...plan, car } : otherPlan)), earlierPlan];
}
