import type { HpReason } from '@carspotting/domain/hp';
import type { Box, Crop } from '@carspotting/domain/photoEdits';
import type { Rarity } from '@carspotting/domain/rarityTiers';
import type { LocationSource, SpotVisibility } from '@carspotting/domain/spotFields';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

/** Binds a phone-generated spot id to the first user who sent it, and outlives the spot. */
export interface SpotClaimTable {
  spotId: string;
  ownerId: string | null;
  isDeleted: Generated<boolean>;
}

export interface SpotTable {
  id: string;
  ownerId: string;
  revision: Generated<number>;
  brandId: string;
  /** Null for an unknown or free-text model. */
  modelId: string | null;
  modelName: string | null;
  /** Equal for all spellings of one model; empty for an unknown model. */
  modelKey: string;
  trim: string | null;
  year: number | null;
  colour: string | null;
  plate: string | null;
  /** The fields whose values came from a plate lookup. */
  lookupFilledFields: Generated<string[]>;
  likelyEdition: string | null;
  powerCombustionKw: number | null;
  powerElectricKw: number | null;
  rarity: Rarity;
  caption: string | null;
  tags: Generated<string[]>;
  /** Lexemes of the brand, model, trim and tags. */
  searchVector: Generated<string>;
  /** `lat`, `lng` and `countryCode` are for the owner. Other viewers get only the `public…` columns. */
  lat: number | null;
  lng: number | null;
  countryCode: string | null;
  publicLatThousandths: number | null;
  publicLngThousandths: number | null;
  publicCountryCode: string | null;
  isInPrivacyZone: Generated<boolean>;
  /** Set while a delay keeps all `public…` columns null. */
  locationDelayedUntil: Date | null;
  /** Other viewers get it only while the spot has public coordinates. */
  localityName: string | null;
  locationSource: LocationSource;
  visibility: SpotVisibility;
  hidden: Generated<boolean>;
  removedAt: Date | null;
  removalReason: string | null;
  /** Triggers copy the owner's `isPrivate`, `suspendedAt` and `deletedAt` here, for `selectVisibleSpotKeys`. */
  isOwnerPrivate: GeneratedAlways<boolean>;
  ownerSuspendedAt: GeneratedAlways<Date | null>;
  ownerDeletedAt: GeneratedAlways<Date | null>;
  photoCount: number;
  likeCount: GeneratedAlways<number>;
  /** Camera-local time without a zone. */
  spottedAt: string;
  createdAt: Date;
}

/** A photo file that has arrived and belongs to no published spot yet. */
export interface UploadTable {
  spotId: string;
  photoId: string;
  ownerId: string;
  byteCount: number;
  width: number;
  height: number;
  detectedBox: JSONColumnType<Box | null, string | null, string | null>;
  createdAt: Date;
}

export interface PhotoTable {
  spotId: string;
  id: string;
  /** 0 is the cover. */
  sortIndex: number;
  originalWidth: number;
  originalHeight: number;
  /** Size of the full rendition, which shows the cropped area. */
  width: number;
  height: number;
  crop: JSONColumnType<Crop | null, string | null, string | null>;
  /** Set by the owner; overrides `detectedBox`. */
  focusBox: JSONColumnType<Box | null, string | null, string | null>;
  detectedBox: JSONColumnType<Box | null, string | null, string | null>;
  plateMasks: JSONColumnType<Box[]>;
  /** Part of each rendition's URL; changes with the rendition's pixels. */
  renditionKey: string;
  /** Base64 ThumbHash of the thumbnail. */
  thumbHash: string;
}

export interface HpEntryTable {
  spotId: string;
  reason: HpReason;
  /** The liking user for `like`, otherwise null. */
  actorId: string | null;
  userId: string;
  amount: number;
  createdAt: Date;
}

/** A materialized view of the public accounts' HP. */
export interface HpDistributionView {
  /** `overall`, or the Monday of a week as `yyyy-MM-dd`. */
  period: string;
  /** `world`, or a country code. */
  region: string;
  hp: number;
  /** The number of accounts with at least `hp`. */
  userCount: number;
}

export interface FirstAppearanceTable {
  modelId: string;
  spotId: string;
  createdAt: Date;
}

/** A user's like or bookmark of a spot. */
export interface UserSpotTable {
  userId: string;
  spotId: string;
  createdAt: Date;
}

export interface SavedSpotTable extends UserSpotTable {
  /** The spot's brand. The foreign key keeps it current. */
  brandId: string;
  /** Brand ids are slugs of the names, so their byte order is the directory's. "Other brand" is `~`, the last. */
  brandSortKey: GeneratedAlways<string>;
}

export interface SpotTables {
  spotClaim: SpotClaimTable;
  spot: SpotTable;
  upload: UploadTable;
  photo: PhotoTable;
  hpEntry: HpEntryTable;
  /** One row: the time zone in which the ledger's trigger sums weeks. */
  hpCalendar: { timeZone: string };
  hpDistribution: HpDistributionView;
  firstAppearance: FirstAppearanceTable;
  spotLike: UserSpotTable;
  savedSpot: SavedSpotTable;
}
