import { getBrandName } from '@carspotting/domain/catalog/catalog';
import { FULL_BOX } from '@carspotting/domain/photoEdits';
import { classifyRarity } from '@carspotting/domain/rarity';
import type { Spot, UserSummary } from '../../api/types';
import { buildSpotBody } from '../../services/drafts/draftConversion';
import type { ReactionSpot } from '../../services/reactions/spotReactions';
import type { DraftPhoto, SpotDraft } from '../../storage/spotDraft';

export interface DisplayedPhoto {
  /** Width / height of the crop. */
  aspectRatio: number;
  /** The file on this phone, while the spot is queued. */
  draftPhoto?: DraftPhoto;
  url?: string;
  /** Set for the cover, whose thumbnail a list has usually cached. */
  thumbnailUrl?: string;
  thumbHash?: string;
}

/** What the screen draws. A list's summary and a queued spot each have only some of a published spot's fields. */
export interface DisplayedSpot extends Partial<Omit<Spot, 'photos'>> {
  id: string;
  brandId: string;
  brandName: string;
  rarity: Spot['rarity'];
  photos: DisplayedPhoto[];
}

/** False for a queued spot, and for one that is known only from a garage's tile. */
export function hasReactionState(spot: DisplayedSpot): spot is DisplayedSpot & ReactionSpot {
  return spot.isLiked !== undefined;
}

export function convertPublishedSpot(spot: Spot): DisplayedSpot {
  const photos = spot.photos.map(({ url, thumbnailUrl, thumbHash, width, height }, index) => ({
    aspectRatio: width / height,
    url,
    thumbnailUrl: index === 0 ? thumbnailUrl : undefined,
    thumbHash,
  }));
  return { ...spot, photos };
}

function convertDraftPhoto(draftPhoto: DraftPhoto): DisplayedPhoto {
  const { w, h } = draftPhoto.crop ?? FULL_BOX;
  return { aspectRatio: (draftPhoto.width * w) / (draftPhoto.height * h), draftPhoto };
}

export function convertQueuedDraft(draft: SpotDraft, owner: UserSummary | undefined): DisplayedSpot {
  const body = buildSpotBody(draft);
  return {
    ...body,
    spottedAt: body.spottedAt ?? undefined,
    ownerId: owner?.id,
    owner,
    brandName: getBrandName(body.brandId),
    rarity: classifyRarity(body, new Date().getFullYear()).rarity,
    photos: draft.photos.map(convertDraftPhoto),
  };
}
