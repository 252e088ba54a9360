import { noteRoutes } from '@walkboard/domain/api/notes';
import { can } from '@walkboard/domain/permissions';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/components/Button';
import { showSuccess } from '@/components/Toast';
import { usePinNote, useRemoveNote, useRestoreNote } from '@/hooks/api/notes';
import { useMe } from '@/hooks/useAccount';
import type { ShownNote } from '@/offline/pendingNotes';

/** Gives what this person can do with a note. */
export function useNoteActions(onEdit: (note: ShownNote) => void): (note: ShownNote) => Action[] {
  const { t } = useTranslation();
  const { user } = useMe();
  const pinning = usePinNote();
  const removal = useRemoveNote();
  const restoration = useRestoreNote();

  return (note) => {
    const params = { id: note.id };
    if (note.removedAt)
      return [
        {
          label: t('notes.restore'),
          icon: 'arrow-undo-outline',
          onPress: () => restoration.mutateAsync({ params }),
        },
      ];

    const actions: Action[] = [];
    if (note.authorId === user.id)
      actions.push({ label: t('notes.edit'), icon: 'create-outline', onPress: () => onEdit(note) });
    if (note.audience === 'office' || note.pending?.id === note.id) return actions;

    if (can(user, noteRoutes.pinNote.access)) {
      actions.push({
        label: t(note.pinnedAt ? 'notes.unpin' : 'notes.pin'),
        icon: 'pin-outline',
        onPress: () => pinning.mutateAsync({ params, body: { pinned: !note.pinnedAt } }),
      });
    }
    if (can(user, noteRoutes.removeNote.access)) {
      actions.push({
        label: t('notes.remove'),
        icon: 'trash-outline',
        danger: true,
        onPress: () =>
          removal
            .mutateAsync({ params })
            .then(() => showSuccess(t('notes.removedToast'), t('notes.removedHint'))),
      });
    }
    return actions;
  };
}
