import { noteFields } from '@walkboard/domain/api/notes';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { FilledCard } from '@/components/Card';
import { TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/FormFrames';
import { useAppForm } from '@/components/form/useAppForm';
import { Loaded } from '@/components/Loaded';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { NumberedJob } from '@/hooks/api/media';
import { useEditNote, useNoteVersions } from '@/hooks/api/notes';
import { useFormats } from '@/hooks/useFormats';
import type { ShownNote } from '@/offline/pendingNotes';

interface Props {
  note: ShownNote;
  onClose: () => void;
}

export function EditNoteSheet({ job, note, onClose }: Props & { job: NumberedJob }) {
  const { t } = useTranslation();
  const edit = useEditNote(job);
  const form = useAppForm(noteFields, { text: note.text });

  async function save({ text }: { text: string }) {
    if (text !== note.text) await edit(note, text);
  }

  return (
    <FormSheet queued title={t('notes.edit')} form={form} onSave={save} onClose={onClose}>
      <TextField
        control={form.control}
        name="text"
        kind="multiline"
        label={t(`notes.field.${note.audience}`)}
        input={{ autoFocus: true, style: { minHeight: 160, maxHeight: 260 } }}
      />
    </FormSheet>
  );
}

function Versions({ noteId }: { noteId: string }) {
  const formats = useFormats();
  return (
    <Loaded query={useNoteVersions(noteId)}>
      {(versions) =>
        versions.map(({ text, writtenAt }, index) => (
          <FilledCard key={versions.length - index}>
            <Text variant="small">{formats.dateTime(writtenAt)}</Text>
            <Text selectable>{text}</Text>
          </FilledCard>
        ))
      }
    </Loaded>
  );
}

export function VersionsSheet({ note, onClose }: Props) {
  const { t } = useTranslation();
  const isStored = note.pending?.id !== note.id;
  return (
    <Sheet title={t('notes.versions')} onClose={onClose}>
      {note.pending && <Banner text={t('notes.versionsPending')} />}
      {isStored && <Versions noteId={note.id} />}
    </Sheet>
  );
}
