import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { useMe } from '@/hooks/useAccount';
import { sectionNamed, type SectionName } from './sections';

export function SectionScreen({ section }: { section: SectionName }) {
  const { t } = useTranslation();
  const { Pane } = sectionNamed(section);
  return (
    <Screen title={t('shell.tab.Company')} subtitle={useMe().company.name}>
      <Pane />
    </Screen>
  );
}
