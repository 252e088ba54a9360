import { field } from '@walkboard/domain/api/fields';
import type { Job } from '@walkboard/domain/api/records/job';
import { addDays, type PlainDate } from '@walkboard/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { DateFilter } from '@/components/Filters';
import { Row, Stack } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Loaded } from '@/components/Loaded';
import { Text } from '@/components/Text';
import { useJobsOn } from '@/hooks/api/jobs';
import { useFormats, useToday } from '@/hooks/useFormats';
import { JobSplit } from '@/navigation/JobSplit';
import { useLinkParams } from '@/navigation/useLinkParams';
import { useOpenJob } from '@/navigation/useOpenJob';
import { useJobActions } from '../jobs/useJobActions';
import { MoveCard } from '../today/MoveCard';
import { BesideMap } from './BesideMap';
import { MapView, useMap } from './MapView';

/** Where the job's work starts on this date. */
function addressOn({ days, addresses }: Job, date: PlainDate) {
  const day = days.find((each) => each.date === date);
  const usual = day?.stage === 'unloading' ? addresses.at(-1) : addresses[0];
  return addresses.find(({ id }) => id === day?.addressId) ?? usual;
}

function MovesMap({ jobs, date }: { jobs: Job[]; date: PlainDate }) {
  const { t } = useTranslation();
  const { openJob, openJobId } = useOpenJob();
  const [pickedIds, setPickedIds] = useState<string[]>([]);

  const moves = jobs.map((job) => {
    const { line = t('jobs.address.none'), lat = null, lng = null } = addressOn(job, date) ?? {};
    return {
      id: job.id,
      lat,
      lng,
      line,
      label: `#${job.number}`,
      name: `#${job.number} ${job.customer.name}`,
    };
  });
  const map = useMap(
    moves.flatMap(({ id, lat, lng, label, name, line }) =>
      lat === null || lng === null ? [] : { id, lat, lng, label, title: `${name}, ${line}` },
    ),
  );
  const previews = map.isShown ? jobs.filter(({ id }) => pickedIds.includes(id)) : [];
  const listed = moves.filter(({ lat }) => !map.isShown || lat === null);

  return (
    <>
      <MapView map={map} onPick={setPickedIds} />
      {previews.length + listed.length > 0 && (
        <BesideMap>
          {previews.map((job) => (
            <MoveCard
              key={job.id}
              job={job}
              date={date}
              selected={job.id === openJobId}
              onPress={() => openJob(job.id)}
            />
          ))}
          {map.points.length === 0 && (
            <Banner tone="neutral" icon="map-outline" text={t('maps.nonePlaced')} />
          )}
          {listed.length > 0 && (
            <Card flush title={map.isShown ? t('maps.unplacedJobs') : undefined}>
              {listed.map(({ id, name, line }) => (
                <ListRow
                  key={id}
                  icon="location-outline"
                  title={name}
                  subtitle={line}
                  selected={id === openJobId}
                  onPress={() => openJob(id)}
                />
              ))}
            </Card>
          )}
        </BesideMap>
      )}
    </>
  );
}

export function MapTab() {
  const { t } = useTranslation();
  const today = useToday();
  const [params, setParams] = useLinkParams<'date'>();
  const date = field.date.safeParse(params.date).data ?? today;
  const add = useJobActions().add({ date });
  const { datePart } = useFormats();
  return (
    <JobSplit wide>
      <Row gap={0} style={styles.head}>
        <Text role="heading" variant="heading" lines={1} grow style={styles.weekday}>
          {date === today ? t('common.today') : datePart(date, { weekday: 'long' })}
        </Text>
        <IconButton
          icon="chevron-back"
          label={t('maps.previous')}
          onPress={() => setParams({ date: addDays(date, -1) })}
        />
        <Stack style={styles.date}>
          <DateFilter
            label={t('jobs.date')}
            value={date}
            onChange={(chosen) => setParams({ date: chosen })}
          />
        </Stack>
        <IconButton
          icon="chevron-forward"
          label={t('maps.next')}
          onPress={() => setParams({ date: addDays(date, 1) })}
        />
      </Row>
      <Loaded query={useJobsOn(date)}>
        {(jobs) =>
          jobs.length === 0 ? (
            <EmptyState
              icon="map-outline"
              title={t('jobs.noMoves')}
              action={add && { ...add, label: t('jobs.addFirst') }}
            />
          ) : (
            <MovesMap jobs={jobs} date={date} />
          )
        }
      </Loaded>
    </JobSplit>
  );
}

const styles = StyleSheet.create({
  head: { paddingLeft: 16, paddingVertical: 12 },
  weekday: { textTransform: 'capitalize' },
  date: { width: 148 },
});
