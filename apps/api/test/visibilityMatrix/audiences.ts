// The expected values. They are written from the product's rules, and import nothing from the source.

/** `blocker` blocks the owner, and the owner blocks `blocked`. Both also follow the owner, so the block must win. */
export const VIEWER_NAMES = ['owner', 'follower', 'pending', 'stranger', 'blocker', 'blocked', 'anonymous'] as const;
export type ViewerName = (typeof VIEWER_NAMES)[number];

export const SPOT_STATES = [
  'public',
  'followersOnly',
  'hidden',
  'removed',
  'privateAccount',
  'suspendedOwner',
  'deletedOwner',
] as const;
export type SpotState = (typeof SPOT_STATES)[number];

/** Who sees something, for each state. A deleted owner has no session, so sees nothing. */
export type Audience = Record<SpotState, ViewerName[]>;

/** Garages, profiles and everything that belongs to one spot. */
export const VIEWABLE_AUDIENCE: Audience = {
  public: ['owner', 'follower', 'pending', 'stranger', 'anonymous'],
  followersOnly: ['owner', 'follower'],
  hidden: ['owner'],
  removed: ['owner'],
  privateAccount: ['owner', 'follower'],
  suspendedOwner: ['owner'],
  deletedOwner: [],
};

/** Search, categories, New spots and the Discover map. */
export const LISTED_AUDIENCE: Audience = {
  public: ['owner', 'follower', 'pending', 'stranger', 'anonymous'],
  followersOnly: [],
  hidden: [],
  removed: [],
  privateAccount: ['owner', 'follower'],
  suspendedOwner: [],
  deletedOwner: [],
};

/** Rankings, polls, corrections and the public web page. */
export const FEATURED_AUDIENCE: Audience = {
  public: ['owner', 'follower', 'pending', 'stranger', 'anonymous'],
  followersOnly: [],
  hidden: [],
  removed: [],
  privateAccount: [],
  suspendedOwner: [],
  deletedOwner: [],
};

export const OWNER_AUDIENCE: Audience = {
  public: ['owner'],
  followersOnly: ['owner'],
  hidden: ['owner'],
  removed: ['owner'],
  privateAccount: ['owner'],
  suspendedOwner: ['owner'],
  deletedOwner: [],
};

/** The owner's handle and avatar. */
export const ACCOUNT_AUDIENCE: Audience = {
  public: ['owner', 'follower', 'pending', 'stranger', 'anonymous'],
  followersOnly: ['owner', 'follower', 'pending', 'stranger', 'anonymous'],
  hidden: ['owner', 'follower', 'pending', 'stranger', 'anonymous'],
  removed: ['owner', 'follower', 'pending', 'stranger', 'anonymous'],
  privateAccount: ['owner', 'follower', 'pending', 'stranger', 'anonymous'],
  suspendedOwner: ['owner'],
  deletedOwner: [],
};

/** The owner's figures, followers and followees. */
export const ACCOUNT_DETAILS_AUDIENCE: Audience = { ...ACCOUNT_AUDIENCE, privateAccount: ['owner', 'follower'] };

export const EMPTY_AUDIENCE: Audience = {
  public: [],
  followersOnly: [],
  hidden: [],
  removed: [],
  privateAccount: [],
  suspendedOwner: [],
  deletedOwner: [],
};

/** Narrows `audience` for a route that shows its content to `viewerNames` at most. */
export function restrictAudience(audience: Audience, viewerNames: ViewerName[]): Audience {
  const entries = SPOT_STATES.map((state) => [state, audience[state].filter((name) => viewerNames.includes(name))]);
  return Object.fromEntries(entries);
}
