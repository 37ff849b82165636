const SWIPE_PROJECTION_SECONDS = 0.2;

/** Returns where a drag would come to rest, so that a short quick swipe counts like a long slow one. */
export function projectTranslation(translation: number, velocity: number): number {
  'worklet';
  return translation + velocity * SWIPE_PROJECTION_SECONDS;
}
