import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import type { OpenDraft } from '@/hooks/api/drafts';
import { LabelSheet } from '../media/LabelSheet';
import { Thumbnail } from '../media/Thumbnail';

/** The files that will go with a note. A tap on one captions, tags or removes it. */
export function DraftFiles({ draft }: { draft: OpenDraft }) {
  const { t } = useTranslation();
  const [openName, setOpenName] = useState<string>();
  const open = draft.files.find(({ file }) => file === openName);
  if (draft.files.length === 0) return null;
  return (
    <>
      <ScrollView horizontal keyboardShouldPersistTaps="handled">
        <Row>
          {draft.files.map((attached, index) => (
            <Thumbnail
              key={attached.file}
              media={attached}
              side={80}
              name={t('notes.attached', { position: index + 1, type: t(`media.${attached.type}`) })}
              onPress={() => setOpenName(attached.file)}
            />
          ))}
        </Row>
      </ScrollView>
      <Text variant="caption">{t('notes.attachedHint')}</Text>
      {open && (
        <LabelSheet
          labels={open}
          onSave={(labels) => draft.label(open, labels)}
          onClose={() => setOpenName(undefined)}
        >
          <Button
            danger
            kind="plain"
            icon="trash-outline"
            label={t('common.remove')}
            onPress={() => draft.detach(open)}
          />
        </LabelSheet>
      )}
    </>
  );
}
