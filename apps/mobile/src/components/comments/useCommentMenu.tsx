import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState, type ReactElement } from 'react';
import { getErrorMessage } from '../../api/apiError';
import { deleteComment, type Comment } from '../../services/comments/comments';
import { useAccount, useAdapters } from '../../services/ServicesContext';
import { ActionSheet, type SheetAction } from '../../ui/ActionSheet';
import { useToast } from '../../ui/Toast';
import { useBlockUser } from '../people/useBlockUser';
import { ReportSheet, type ReportTarget } from '../report/ReportSheet';

const DELETE_CONFIRMATION = {
  title: 'Delete this comment?',
  message: 'This can’t be undone.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

interface CommentMenu {
  openMenu: (comment: Comment) => void;
  /** Render it once, outside the list. */
  menuSheets: ReactElement;
}

/** One menu for all comments of a list: delete, report and block. */
export function useCommentMenu(): CommentMenu {
  const account = useAccount();
  const { dialogs } = useAdapters();
  const showToast = useToast();
  const blockUser = useBlockUser();
  const [selectedComment, setSelectedComment] = useState<Comment | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);

  const openMenu = useCallback((comment: Comment) => {
    setSelectedComment(comment);
    setIsOpen(true);
  }, []);

  async function requestDeletion(comment: Comment): Promise<void> {
    if (!(await dialogs.requestConfirmation(DELETE_CONFIRMATION))) return;
    try {
      await deleteComment(account, comment);
    } catch (error) {
      showToast(`Couldn’t delete this comment. ${getErrorMessage(error)}`);
    }
  }

  function listActions(comment: Comment): SheetAction[] {
    const { id, author, canDelete } = comment;
    const isOwn = author.id === account.userId;
    return [
      !isOwn && { title: 'Report comment', icon: Flag, onPress: () => setReportTarget({ type: 'comment', id }) },
      !isOwn && { title: `Block @${author.handle}`, icon: Ban, isDestructive: true, onPress: () => blockUser(author) },
      canDelete && {
        title: 'Delete comment',
        icon: Trash,
        isDestructive: true,
        onPress: () => requestDeletion(comment),
      },
    ].filter((action) => action !== false);
  }

  const actions = selectedComment ? listActions(selectedComment) : [];
  return {
    openMenu,
    menuSheets: (
      <>
        <ActionSheet isVisible={isOpen} actions={actions} onRequestClose={() => setIsOpen(false)} />
        <ReportSheet target={reportTarget} onRequestClose={() => setReportTarget(null)} />
      </>
    ),
  };
}
