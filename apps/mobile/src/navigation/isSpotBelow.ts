import type { NavigationState } from '@react-navigation/native';

/** Whether going back from the top route of the stack `state` shows the spot `spotId`, alone or in the pager. */
export function isSpotBelow(state: Pick<NavigationState, 'routes'>, spotId: string): boolean {
  const { name, params = {} } = state.routes.at(-2) ?? {};
  return (name === 'SpotDetail' || name === 'SpotPager') && 'spotId' in params && params.spotId === spotId;
}
