import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import type { Tone } from '@/constants/theme';
import { useOpenJob } from '@/navigation/useOpenJob';
import type { JobSection } from '../jobs/JobDetail';
import { ListDigest } from './ListDigest';

interface Props {
  tone: Tone;
  icon: IconName;
  /** Of the sheet in which one of several jobs is chosen. */
  title: string;
  countText: (count: number) => string;
  /** Makes it a tile with this label. */
  tileLabel?: string;
  jobs: { id: string; number: number; customerName: string; count: number }[];
  section: JobSection;
}

/** Counts what waits on some jobs, and opens the only one or a choice of them. */
export function JobsDigest({ tone, icon, title, countText, tileLabel, jobs, section }: Props) {
  const { t } = useTranslation();
  const { openJob } = useOpenJob();
  const [isChoosing, setChoosing] = useState(false);
  const [first, second] = jobs;
  const total = jobs.reduce((sum, { count }) => sum + count, 0);

  function open(jobId: string) {
    setChoosing(false);
    openJob(jobId, section);
  }

  return (
    <>
      {first && (
        <ListDigest
          tone={tone}
          icon={icon}
          title={countText(total)}
          tile={tileLabel ? { label: tileLabel, count: total } : undefined}
          details={jobs.map(({ customerName }) => customerName)}
          onPress={() => (second ? setChoosing(true) : open(first.id))}
        />
      )}
      {isChoosing && (
        <Sheet flush title={title} onClose={() => setChoosing(false)}>
          {jobs.map(({ id, number, customerName, count }) => (
            <ListRow
              key={id}
              icon={icon}
              title={customerName}
              subtitle={`${t('common.job', { number })} · ${countText(count)}`}
              onPress={() => open(id)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
