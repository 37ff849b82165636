import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useVotableCorrections, type Correction } from '../../services/corrections/correctionQueries';

/** Returns the newest correction without the viewer's vote. It stays after the vote, until the screen loses focus. */
export function useCorrectionPrompt(): Correction | undefined {
  const isFocused = useIsFocused();
  const corrections = useVotableCorrections({ enabled: isFocused }).items ?? [];
  const [shownId, setShownId] = useState<string>();
  const correction =
    corrections.find(({ id }) => id === shownId) ??
    corrections.find(({ viewerVote, status }) => viewerVote === null && status === 'open');
  const nextShownId = isFocused ? correction?.id : undefined;
  if (nextShownId !== shownId) setShownId(nextShownId);
  return correction;
}
