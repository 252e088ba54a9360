import { useNavigation } from '@react-navigation/native';
import type { Job } from '@walkboard/domain/api/records/job';
import { isWorkable, minutesByStage } from '@walkboard/domain/clock';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card, FilledCard } from '@/components/Card';
import { confirm } from '@/components/Dialog';
import { Rule } from '@/components/Layout';
import { NotLoaded } from '@/components/Loaded';
import { Page, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { showSuccess } from '@/components/Toast';
import { useTimeEntries } from '@/hooks/api/clock';
import { useCloseOut, useWorkSummary, type WorkSummary } from '@/hooks/api/crew';
import { useJob } from '@/hooks/api/jobs';
import { useOutbox } from '@/hooks/api/outbox';
import { useOnline } from '@/hooks/useAccount';
import { useFormats, useNow, useToday } from '@/hooks/useFormats';
import { Figure } from '../billing/Figures';
import { CLOCK_ICONS } from './clockIcons';
import { ExtrasCard } from './ExtrasCard';
import { NotWorkable } from './NotWorkable';
import { RunningClocksCard } from './RunningClocksCard';
import { SummaryLine } from './SummaryLine';

function StagesCard({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const stages = minutesByStage(useTimeEntries(jobId).entries, useNow());
  return (
    <Card title={t('crew.closeOut.stages')} icon="time-outline">
      {stages.map(({ kind, minutes }) => (
        <SummaryLine
          key={kind}
          icon={CLOCK_ICONS[kind]}
          label={t(`crew.kind.${kind}`)}
          figure={formats.duration(minutes)}
        />
      ))}
      <Text variant="small">{t(stages.length > 0 ? 'crew.closeOut.stagesHint' : 'crew.noTime')}</Text>
    </Card>
  );
}

function Totals({ summary }: { summary: WorkSummary }) {
  const { t } = useTranslation();
  return (
    <FilledCard>
      <Figure label={t('billing.subtotal')} cents={summary.subtotalCents} />
      <Figure label={t('crew.closeOut.tax')} cents={summary.taxCents} />
      <Rule />
      <Figure strong label={t('crew.closeOut.total')} cents={summary.totalCents} />
    </FilledCard>
  );
}

function CloseOut({ job, summary }: { job: Job; summary: WorkSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const today = useToday();
  const online = useOnline();
  const closeOut = useCloseOut(job.id);
  const running = useTimeEntries(job.id).entries.filter(({ end }) => end === null);
  const isOpen = isWorkable(job.status);

  async function complete() {
    const lastDate = job.days.at(-1)?.date ?? today;
    const question = {
      title: t('crew.closeOut.earlyTitle'),
      message: t('crew.closeOut.earlyBody', { date: formats.date(lastDate) }),
      confirmLabel: t('crew.closeOut.earlyYes'),
      cancelLabel: t('crew.closeOut.earlyNo'),
    };
    if (today < lastDate && !(await confirm(question))) return;
    await closeOut.complete();
    showSuccess(t('crew.closeOut.done', { number: job.number }));
    navigation.goBack();
  }

  const openContract = {
    label: t('crew.contract.open'),
    onPress: () => navigation.navigate('Contract', { jobId: job.id }),
  };
  const obstacle = summary.contractSigned ? (
    running.length > 0 && <Banner tone="warning" text={t('crew.closeOut.clocksBlock')} />
  ) : (
    <Banner tone="danger" text={t('crew.contract.notSigned')} action={openContract} />
  );
  const footer = isOpen && (
    <>
      {obstacle}
      <Button
        size="large"
        icon="checkmark-circle-outline"
        label={t('crew.closeOut.confirm')}
        disabled={Boolean(obstacle)}
        onPress={complete}
      />
    </>
  );

  return (
    <Screen
      title={t('crew.closeOut.title')}
      subtitle={`${t('common.job', { number: job.number })} · ${job.customer.name}`}
      footer={footer}
    >
      <Page>
        {!isOpen && <NotWorkable job={job} />}
        {isOpen && !online && (
          <Banner tone="warning" icon="cloud-offline-outline" text={t('crew.closeOut.offline')} />
        )}
        {closeOut.hasRefused && (
          <Banner
            tone="danger"
            icon="cloud-upload-outline"
            text={t('crew.closeOut.refused')}
            action={{ label: t('pending.title'), onPress: () => navigation.navigate('Pending') }}
          />
        )}
        {running.length > 0 && <RunningClocksCard job={job} clocks={running} />}
        <Totals summary={summary} />
        <ExtrasCard job={job} evenIfNone />
        <StagesCard jobId={job.id} />
      </Page>
    </Screen>
  );
}

export function CloseOutScreen({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const job = useJob(jobId);
  const summary = useWorkSummary(jobId);
  useEffect(() => void outbox.flush(jobId), [outbox, jobId]);
  if (job.data && summary.data) return <CloseOut job={job.data} summary={summary.data} />;
  return (
    <Screen title={t('crew.closeOut.title')}>
      <NotLoaded query={job.data ? summary : job} />
    </Screen>
  );
}
