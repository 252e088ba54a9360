import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { ListTitle } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { useMe } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { SplitView } from '@/navigation/SplitView';
import { useLinkParams } from '@/navigation/useLinkParams';
import { sectionNamed, SECTIONS, type SectionName } from './sections';

export function CompanyTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { company } = useMe();
  const { isSplit } = useLayout();
  const [params, setParams] = useLinkParams<'section'>();
  const shown = sectionNamed(params.section);
  const open = (section: SectionName) =>
    isSplit ? setParams({ section }) : navigation.navigate('CompanySection', { section });

  return (
    <SplitView detail={<shown.Pane />} placeholder={{ icon: 'business-outline', title: company.name }}>
      <ScrollView>
        <ListTitle title={company.name} />
        {SECTIONS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<Avatar icon={icon} />}
            title={t(`company.section.${name}`)}
            subtitle={t(`company.sectionHint.${name}`)}
            selected={isSplit && name === shown.name}
            onPress={() => open(name)}
          />
        ))}
      </ScrollView>
    </SplitView>
  );
}
