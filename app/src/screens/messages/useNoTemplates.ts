import { languageOf } from '@walkboard/domain/language';
import { starterTemplates } from '@walkboard/domain/starterTemplates';
import { useTranslation } from 'react-i18next';
import type { EmptyStateProps } from '@/components/EmptyState';
import { useCreateTemplate } from '@/hooks/api/messages';
import { useCan, useMe } from '@/hooks/useAccount';

/** The empty state of a list of templates, which offers the starters to those who may add them. */
export function useNoTemplates(): EmptyStateProps {
  const { t, i18n } = useTranslation();
  const create = useCreateTemplate();
  const starters = starterTemplates(useMe().company.name, languageOf(i18n.language));
  const addStarters = () => Promise.all(starters.map((body) => create.mutateAsync({ body })));
  return {
    icon: 'reader-outline',
    title: t('messages.templates.empty'),
    hint: t('messages.templates.emptyHint'),
    action: useCan('company.manage') && { label: t('messages.templates.starters'), onPress: addStarters },
  };
}
