export type HapticFeedback = 'selection' | 'impact' | 'success';

export interface Haptics {
  /** Never throws: feedback is optional. */
  playFeedback(feedback: HapticFeedback): void;
}
