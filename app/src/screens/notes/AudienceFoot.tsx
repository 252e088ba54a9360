import type { Audience } from '@walkboard/domain/notes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented } from '@/components/Choices';
import { Stack } from '@/components/Layout';
import type { PickedFile } from '@/device/pickedFile';
import { useCan } from '@/hooks/useAccount';
import { themedStyles } from '@/hooks/useColors';
import { DropTarget } from '../media/DropTarget';
import { useAudienceOptions } from './marks';

interface Props {
  audience: Audience;
  onChange: (audience: Audience) => void;
  /** Files that were dropped or pasted. */
  onFiles: (files: PickedFile[]) => unknown;
  children: ReactNode;
}

/** The foot in which something is added. It wears the colour of the audience that will see it. */
export function AudienceFoot({ audience, onChange, onFiles, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const options = useAudienceOptions();
  const hasChoice = useCan('notes.office');
  return (
    <>
      <Stack gap={8} style={[styles.foot, audience === 'office' && styles.office]}>
        {hasChoice && (
          <Segmented label={t('notes.audience')} options={options} value={audience} onChange={onChange} />
        )}
        {children}
      </Stack>
      <DropTarget
        hint={hasChoice ? `${t('notes.audience')}: ${t(`notes.${audience}`)}` : undefined}
        onFiles={onFiles}
      />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  foot: { paddingHorizontal: 16, paddingVertical: 8, borderTopWidth: 1, borderColor: colors.rule },
  office: {
    borderColor: colors.warning,
    boxShadow: `0 -2px 0 ${colors.warning}`,
    backgroundColor: colors.warningTint,
  },
}));
