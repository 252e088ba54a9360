import type { Job, JobDay } from '@walkboard/domain/api/records/job';
import { crewsOf } from '@walkboard/domain/plan/plan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { ChoiceSheet } from '@/components/form/Select';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { TAP } from '@/constants/theme';
import { useDayName } from '@/hooks/useDayName';
import { useFormats } from '@/hooks/useFormats';
import { crewNames } from '../plan/crewNames';
import { STAGE_ICONS } from '../plan/stageIcons';
import { useDayLabel } from '../plan/useDayLabel';

interface Props {
  job: Job;
  day: JobDay;
  onOpenDay: (dayId: string) => void;
  /** Missing until it is known who is free. */
  onSuggest?: () => void;
}

/** Names the day, leads to the job's other days, and offers Suggest. */
export function DispatchHead({ job, day, onOpenDay, onSuggest }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const dayLabel = useDayLabel();
  const dayName = useDayName();
  const [isChoosing, setChoosing] = useState(false);
  const titleOf = (each: JobDay) => `${dayLabel(job, each)} · ${dayName(each.date)}`;
  const hasOthers = job.days.length > 1;
  const lines = (
    <>
      <Row gap={4}>
        <Text variant="strong" color="title">
          {titleOf(day)}
        </Text>
        {hasOthers && <Icon name="chevron-down" size={18} />}
      </Row>
      <Text variant="small">{formats.hours(day.start, day.end)}</Text>
    </>
  );
  return (
    <Row style={styles.head}>
      {hasOthers ? (
        <Touchable
          aria-label={`${t('dispatch.day')}: ${titleOf(day)}`}
          onPress={() => setChoosing(true)}
          style={styles.day}
        >
          {lines}
        </Touchable>
      ) : (
        <Stack gap={0} style={styles.day}>
          {lines}
        </Stack>
      )}
      <Button
        kind="outlined"
        size="small"
        icon="flash-outline"
        label={t('dispatch.suggest')}
        disabled={!onSuggest}
        onPress={() => onSuggest?.()}
      />
      {isChoosing && (
        <ChoiceSheet
          label={t('dispatch.day')}
          options={job.days.map((each) => ({
            value: each.id,
            label: titleOf(each),
            hint: crewNames(crewsOf(job, each.id)) || t('dispatch.noCrew'),
            icon: STAGE_ICONS[each.stage],
          }))}
          value={day.id}
          onChange={onOpenDay}
          onClose={() => setChoosing(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: 16, paddingTop: 12 },
  day: { flex: 1, minHeight: TAP, justifyContent: 'center' },
});
