import type { Job, JobDay } from '@walkboard/domain/api/records/job';
import { crewsOf, dayAfter } from '@walkboard/domain/plan/plan';
import { isClosed } from '@walkboard/domain/status';
import { daysBetween, type Instant } from '@walkboard/domain/time';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { IconLine } from '@/components/Card';
import { Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useColors';
import { useFormats } from '@/hooks/useFormats';
import { useKeepLoaded } from './useKeepLoaded';

const trucksOn = (job: Job, day: JobDay) => [
  ...new Set(crewsOf(job, day.id).flatMap(({ truckName }) => truckName ?? [])),
];

/** The time after `day` during which the load stays on its trucks. */
export function NightOnTruck({ job, day, until }: { job: Job; day: JobDay; until: Instant }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const loaded = trucksOn(job, day);
  const next = dayAfter(job.days, day);
  const leftBehind = loaded.filter((name) => next && !trucksOn(job, next).includes(name));
  return (
    <Stack gap={4} style={styles.night}>
      <Text variant="label" color="info">
        {t('plan.night.title', { count: daysBetween(day.date, formats.dateOf(until)) })}
      </Text>
      <Text variant="small" color="text">
        {loaded.length > 0
          ? t('plan.night.until', { trucks: loaded.join(', '), time: formats.dateTime(until) })
          : t('plan.night.noTruck')}
      </Text>
      {(!next || leftBehind.length > 0) && !isClosed(job.status) && (
        <IconLine icon="warning-outline" color="warning">
          {next ? t('plan.night.leftBehind', { trucks: leftBehind.join(', ') }) : t('plan.night.noUnloading')}
        </IconLine>
      )}
    </Stack>
  );
}

/** Offers the night on the truck that a plan may have forgotten after `day`. */
export function NightOffTruck({ job, day }: { job: Job; day: JobDay }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const keepLoaded = useKeepLoaded(job, day);
  return (
    <Stack gap={8} style={[styles.night, styles.free]}>
      <Text variant="small" color="text">
        {t('plan.night.free')}
      </Text>
      <Button kind="outlined" size="small" label={t('dispatch.keepLoaded')} onPress={keepLoaded} />
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  night: { padding: 16, borderRadius: RADIUS.medium, backgroundColor: colors.infoTint },
  free: { backgroundColor: colors.card },
}));
