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
import { useOpenJob } from '@/navigation/useOpenJob';
import { JobDetail } from '../jobs/JobDetail';
import { PersonScreen } from './PersonScreen';
import { sectionNamed, SECTIONS, type SectionName } from './sections';
import { TruckScreen } from './TruckScreen';
import { useOpenRecord } from './useOpenRecord';

function usePickedRecord() {
  const { openJobId, closeJob } = useOpenJob();
  const { openPersonId, openTruckId } = useOpenRecord();
  if (openJobId) return <JobDetail key={openJobId} jobId={openJobId} onClose={closeJob} />;
  if (openPersonId) return <PersonScreen key={openPersonId} userId={openPersonId} />;
  return openTruckId && <TruckScreen key={openTruckId} truckId={openTruckId} />;
}

export function CompanyTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { company } = useMe();
  const { isSplit } = useLayout();
  // In a tab's link, `section` is that of the open job.
  const [{ part }, setParams] = useLinkParams<'part'>();
  const shown = sectionNamed(part);
  const record = usePickedRecord();
  const open = (section: SectionName) =>
    isSplit ? setParams({ part: section }) : navigation.navigate('CompanySection', { section });

  // The sections make way for a record, and its list moves left with its search and its place.
  const section = (
    <SplitView detail={record}>
      <shown.Pane />
    </SplitView>
  );
  return (
    <SplitView detail={section} placeholder={{ icon: 'business-outline', title: company.name }}>
      {!record && (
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
      )}
    </SplitView>
  );
}
