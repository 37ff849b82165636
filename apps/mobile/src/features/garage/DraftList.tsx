import { useState } from 'react';
import { useDrafts } from '../../services/drafts/useDrafts';
import { formatCount } from '../../ui/formatting';
import { RowPanel } from '../../ui/Panel';
import { TextButton } from '../../ui/TextButton';
import { DraftRow } from './DraftRow';

const COLLAPSED_DRAFT_COUNT = 2;

/** The unfinished spots, newest first. A long list starts collapsed, so that the garage stays in view. */
export function DraftList() {
  const drafts = useDrafts();
  const [isExpanded, setIsExpanded] = useState(false);
  if (drafts.length === 0) return null;
  const visibleDrafts = isExpanded ? drafts : drafts.slice(0, COLLAPSED_DRAFT_COUNT);
  return (
    <RowPanel>
      {visibleDrafts.map((draft) => (
        <DraftRow key={draft.id} draft={draft} />
      ))}
      {drafts.length > COLLAPSED_DRAFT_COUNT && (
        <TextButton
          label={isExpanded ? 'Show fewer' : `Show all ${formatCount(drafts.length, 'draft')}`}
          variant="captionStrong"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </RowPanel>
  );
}
