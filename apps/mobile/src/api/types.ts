import type { components, paths } from './schema';

export type Schemas = components['schemas'];

export type AppConfig = Schemas['AppConfig'];
export type Garage = Schemas['Garage'];
export type Me = Schemas['Me'];
export type Photo = Schemas['Photo'];
export type PublishedSpot = Schemas['PublishedSpot'];
export type Spot = Schemas['Spot'];
export type SpotReward = Schemas['SpotReward'];
export type SpotSummary = Schemas['SpotSummary'];
export type UserSummary = Schemas['UserSummary'];

export type NewSpotBody = paths['/v1/spots']['post']['requestBody']['content']['application/json'];
export type SpotEditBody = paths['/v1/spots/{spotId}']['patch']['requestBody']['content']['application/json'];

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
