import { field } from '@walkboard/domain/api/fields';
import { JOB_STATUSES } from '@walkboard/domain/status';
import { useTranslation } from 'react-i18next';
import { DateFilter, FilterGrid, SelectFilter } from '@/components/Filters';
import { SearchBox } from '@/components/form/SearchBox';
import { List, ListTitle } from '@/components/List';
import { SwipeRow } from '@/components/SwipeRow';
import { useJobs } from '@/hooks/api/jobs';
import { useDebounced } from '@/hooks/useDebounced';
import { JobSplit } from '@/navigation/JobSplit';
import { useLinkParams } from '@/navigation/useLinkParams';
import { useOpenJob } from '@/navigation/useOpenJob';
import { JobRow } from './JobRow';
import { useJobActions } from './useJobActions';

export function JobsTab() {
  const { t } = useTranslation();
  const { openJob, openJobId } = useOpenJob();
  const actions = useJobActions();
  const [params, setParams] = useLinkParams<'status' | 'date' | 'q'>();
  const status = JOB_STATUSES.find((each) => each === params.status);
  const date = field.date.safeParse(params.date).data;
  const q = useDebounced(params.q?.trim()) || undefined;
  const jobs = useJobs({ status, date, q });
  const add = actions.add(date ? { date } : {});
  const statuses = JOB_STATUSES.map((value) => ({ value, label: t(`common.status.${value}`) }));

  return (
    <JobSplit>
      <ListTitle title={t('shell.tab.Jobs')} add={add} />
      <FilterGrid>
        <SelectFilter
          icon="flag-outline"
          label={t('jobs.status')}
          options={[{ value: undefined, label: t('jobs.allStatuses') }, ...statuses]}
          value={status}
          onChange={(chosen) => setParams({ status: chosen })}
        />
        <DateFilter
          label={t('jobs.date')}
          placeholder={t('jobs.anyDate')}
          value={/^\d{4}-\d\d-\d\d$/.test(params.date ?? '') ? (params.date ?? '') : ''}
          onChange={(chosen) => setParams({ date: chosen || undefined })}
        />
        <SearchBox
          label={t('jobs.search')}
          value={params.q ?? ''}
          onChange={(typed) => setParams({ q: typed || undefined })}
        />
      </FilterGrid>
      <List
        key={[status, date, q].join()}
        query={jobs}
        filtered={Boolean(status ?? date ?? q)}
        empty={{
          icon: 'cube-outline',
          title: t('jobs.none'),
          hint: t('jobs.noneHint'),
          action: add && { ...add, label: t('jobs.addFirst') },
        }}
        renderItem={(job) => (
          // The key keeps a recycled row from showing another job's open swipe.
          <SwipeRow
            key={job.id}
            actions={[actions.edit(job), actions.cancel(job)].filter((each) => each !== false)}
          >
            <JobRow job={job} date={date} selected={job.id === openJobId} onPress={() => openJob(job.id)} />
          </SwipeRow>
        )}
      />
    </JobSplit>
  );
}
