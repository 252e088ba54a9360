import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { Loaded } from '@/components/Loaded';
import { Sheet } from '@/components/Sheet';
import { useTemplates } from '@/hooks/api/messages';
import { useNoTemplates } from './useNoTemplates';

export function TemplatePicker({
  fill,
  onPick,
  onClose,
}: {
  fill: (template: string) => string;
  onPick: (text: string) => void;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const empty = useNoTemplates();
  function pick(text: string) {
    onPick(text);
    onClose();
  }
  return (
    <Sheet flush title={t('messages.templates.title')} onClose={onClose}>
      <Loaded query={useTemplates()}>
        {(templates) =>
          templates.length === 0 ? (
            <EmptyState {...empty} />
          ) : (
            templates.map(({ id, name, body }) => (
              <ListRow key={id} title={name} subtitle={fill(body)} onPress={() => pick(fill(body))} />
            ))
          )
        }
      </Loaded>
    </Sheet>
  );
}
