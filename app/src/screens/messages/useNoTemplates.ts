import { languageOf } from '@walkboard/domain/language';
import { STARTER_TEMPLATES } from '@walkboard/domain/starterTemplates';
import { useTranslation } from 'react-i18next';
import type { EmptyStateProps } from '@/components/EmptyState';
import { useCreateTemplate } from '@/hooks/api/messages';
import { useCan } from '@/hooks/useAccount';

/** The empty state of a list of templates, which offers the starters to those who may add them. */
export function useNoTemplates(): EmptyStateProps {
  const { t, i18n } = useTranslation();
  const create = useCreateTemplate();
  const addStarters = () =>
    Promise.all(STARTER_TEMPLATES[languageOf(i18n.language)].map((body) => create.mutateAsync({ body })));
  return {
    icon: 'reader-outline',
    title: t('messages.templates.empty'),
    hint: t('messages.templates.emptyHint'),
    action: useCan('company.manage') && { label: t('messages.templates.starters'), onPress: addStarters },
  };
}
