import { field } from '@walkboard/domain/api/fields';
import type { Job } from '@walkboard/domain/api/records/job';
import { addDays, type PlainDate } from '@walkboard/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { DateFilter } from '@/components/Filters';
import { Row, Stack } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Loaded } from '@/components/Loaded';
import { useJobsOn } from '@/hooks/api/jobs';
import { useToday } from '@/hooks/useFormats';
import { JobSplit } from '@/navigation/JobSplit';
import { useLinkParams } from '@/navigation/useLinkParams';
import { useOpenJob } from '@/navigation/useOpenJob';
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
    const { line = t('maps.noAddresses'), lat = null, lng = null } = addressOn(job, date) ?? {};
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
  return (
    <JobSplit wide>
      <Row pad={8} justify="center">
        <IconButton
          icon="chevron-back"
          label={t('maps.previous')}
          onPress={() => setParams({ date: addDays(date, -1) })}
        />
        <Stack grow style={{ maxWidth: 260 }}>
          <DateFilter
            label={t('maps.date')}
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
            <EmptyState icon="map-outline" title={t('maps.noMoves')} />
          ) : (
            <MovesMap jobs={jobs} date={date} />
          )
        }
      </Loaded>
    </JobSplit>
  );
}
