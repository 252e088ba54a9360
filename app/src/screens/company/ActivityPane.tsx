import {
  ACTIVITY_GROUPS,
  GROUP_OF_KIND,
  type ActivityEntry,
  type ActivityGroup,
} from '@walkboard/domain/api/records/activity';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { FilterGrid, SelectFilter } from '@/components/Filters';
import type { IconName } from '@/components/Icon';
import { Row, Rule, Stack } from '@/components/Layout';
import { List, ListTitle } from '@/components/List';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useActivity } from '@/hooks/api/company';
import { usePeople } from '@/hooks/api/people';
import { useFormats } from '@/hooks/useFormats';
import { useLinkParams } from '@/navigation/useLinkParams';
import { useOpenJob } from '@/navigation/useOpenJob';
import { useActivityText } from './useActivityText';
import { useOpenRecord } from './useOpenRecord';

const ICONS: Record<ActivityGroup, IconName> = {
  sign_ins: 'log-in-outline',
  rights: 'key-outline',
  people: 'person-outline',
  dispatch: 'warning-outline',
  notes: 'document-text-outline',
  payments: 'cash-outline',
  profile: 'business-outline',
};

function ActivityRow({ entry }: { entry: ActivityEntry }) {
  const { openJob } = useOpenJob();
  const { openPerson } = useOpenRecord();
  const formats = useFormats();
  const activityText = useActivityText();
  function open() {
    if ('jobId' in entry) openJob(entry.jobId);
    else openPerson('personId' in entry ? entry.personId : entry.actorId);
  }
  return (
    <Touchable onPress={open}>
      <Row gap={12} pad={16}>
        <Avatar icon={ICONS[GROUP_OF_KIND[entry.kind]]} />
        <Stack gap={4} grow>
          <Text>{activityText(entry)}</Text>
          <Text variant="caption">{formats.dateTime(entry.createdAt)}</Text>
        </Stack>
      </Row>
      <Rule />
    </Touchable>
  );
}

export function ActivityPane() {
  const { t } = useTranslation();
  const people = usePeople().data ?? [];
  const [params, setParams] = useLinkParams<'userId' | 'kind'>();
  const group = ACTIVITY_GROUPS.find((each) => each === params.kind);
  const userId = people.find(({ id }) => id === params.userId)?.id;

  return (
    <>
      <ListTitle title={t('company.section.activity')} onBack={useOpenRecord().closeRecord} />
      <FilterGrid>
        <SelectFilter
          icon="person-outline"
          label={t('company.activity.person')}
          options={[
            { value: undefined, label: t('company.activity.everyone') },
            ...people.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={userId}
          onChange={(chosen) => setParams({ userId: chosen })}
        />
        <SelectFilter
          icon="funnel-outline"
          label={t('company.activity.kind')}
          options={[
            { value: undefined, label: t('company.activity.allKinds'), icon: 'list-outline' },
            ...ACTIVITY_GROUPS.map((value) => ({
              value,
              label: t(`company.activity.group.${value}`),
              icon: ICONS[value],
            })),
          ]}
          value={group}
          onChange={(kind) => setParams({ kind })}
        />
      </FilterGrid>
      <List
        query={useActivity({ userId, group })}
        filtered={!!userId || !!group}
        empty={{ icon: 'time-outline', title: t('company.activity.none') }}
        renderItem={(entry) => <ActivityRow entry={entry} />}
      />
    </>
  );
}
