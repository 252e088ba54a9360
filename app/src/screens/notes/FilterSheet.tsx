import { MEDIA_TAGS } from '@walkboard/domain/media';
import { useTranslation } from 'react-i18next';
import { Segmented } from '@/components/Choices';
import { Field } from '@/components/form/Field';
import { Sheet } from '@/components/Sheet';
import type { MediaFilter } from '@/hooks/api/media';
import { useCan } from '@/hooks/useAccount';
import { useTagName } from '../media/useTagName';
import { useAudienceOptions } from './marks';

interface Props {
  filter: MediaFilter;
  withTags: boolean;
  /** Also closes the sheet. */
  onChoose: (filter: MediaFilter) => void;
}

export function FilterSheet({ filter, withTags, onChoose }: Props) {
  const { t } = useTranslation();
  const tagName = useTagName();
  const readsOffice = useCan('notes.office');
  const audiences = [{ value: undefined, label: t('notes.everyone') }, ...useAudienceOptions()];
  const tags = [
    { value: undefined, label: t('media.anyTag') },
    ...MEDIA_TAGS.map((tag) => ({ value: tag, label: tagName(tag) })),
  ];
  return (
    <Sheet title={t('notes.narrow')} onClose={() => onChoose(filter)}>
      {readsOffice && (
        <Field label={t('notes.filter')}>
          <Segmented<MediaFilter['audience']>
            label={t('notes.filter')}
            options={audiences}
            value={filter.audience}
            onChange={(audience) => onChoose({ ...filter, audience })}
          />
        </Field>
      )}
      {withTags && (
        <Field label={t('media.tag')}>
          <Segmented<MediaFilter['tag']>
            label={t('media.tag')}
            options={tags}
            value={filter.tag}
            onChange={(tag) => onChoose({ ...filter, tag })}
          />
        </Field>
      )}
    </Sheet>
  );
}
