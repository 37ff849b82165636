import { z } from 'zod';

export const DISCOVER_SECTION_TYPES = [
  'newSpots',
  'popular',
  'carOfDay',
  'map',
  'thenAndNow',
  'poll',
  'publicGarages',
  'firstAppearances',
  'upClose',
] as const;
export type DiscoverSectionType = (typeof DISCOVER_SECTION_TYPES)[number];

export const flagsSchema = z.object({
  'discover.sections': z.array(z.enum(DISCOVER_SECTION_TYPES)),
  plateLookup: z.boolean(),
  appleSignIn: z.boolean(),
});
export type Flags = z.infer<typeof flagsSchema>;

/** What the app uses until it has received the flags once. */
export const DEFAULT_FLAGS: Flags = {
  'discover.sections': [...DISCOVER_SECTION_TYPES],
  plateLookup: true,
  appleSignIn: false,
};
