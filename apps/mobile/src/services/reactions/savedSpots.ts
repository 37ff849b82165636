import type { Account } from '../session/account';
import type { ReactionSpot } from './spotReactions';

export const savedQueryKeys = {
  all: ['saved'] as const,
  overview: ['saved', 'overview'] as const,
  brandSpots: (brandId: string) => ['saved', 'spots', brandId] as const,
};

/** Adds `spot` to the viewer's saved spots, or removes it. Needs a connection. */
export async function setSpotSaved(account: Account, spot: ReactionSpot, isSaved: boolean): Promise<void> {
  const { api, reactions, queryClient } = account;
  const options = { params: { path: { spotId: spot.id } } };
  await (isSaved ? api.PUT('/v1/spots/{spotId}/save', options) : api.DELETE('/v1/spots/{spotId}/save', options));
  reactions.confirmSaved(spot, isSaved);
  void queryClient.invalidateQueries({ queryKey: savedQueryKeys.all });
}
