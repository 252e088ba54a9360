import type { UpcomingWork } from '@walkboard/domain/api/records/company';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card, IconLine } from '@/components/Card';
import { confirm } from '@/components/Dialog';
import { Stack } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Loaded, type Loadable } from '@/components/Loaded';
import { Text } from '@/components/Text';
import { showSuccess } from '@/components/Toast';
import { useFormats } from '@/hooks/useFormats';
import { useOpenJob } from '@/navigation/useOpenJob';

interface Props {
  name: string;
  upcoming: Loadable<UpcomingWork[]>;
  /** What else deactivating does. */
  warning: string;
  /** Left out for someone who may not. */
  onDeactivate?: () => Promise<unknown>;
}

/** The work that a person or truck has ahead, and the button that deactivates them and takes them off it. */
export function Deactivation({ name, upcoming, warning, onDeactivate }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { openJob } = useOpenJob();
  const work = upcoming.data ?? [];
  const what = (each: UpcomingWork) =>
    `${t('common.job', { number: each.jobNumber })} · ${each.customerName}`;
  const when = ({ start, end }: UpcomingWork) =>
    `${formats.date(formats.dateOf(start))}, ${formats.hours(start, end)}`;

  async function deactivate() {
    const agreed = await confirm({
      title: t('company.ask.deactivate', { name }),
      message: warning,
      details: work.length > 0 && (
        <Stack gap={8}>
          <Text variant="label">{t('company.upcoming.willLeave', { name, count: work.length })}</Text>
          {work.map((each) => (
            <IconLine key={each.id} icon="calendar-outline">{`${what(each)}\n${when(each)}`}</IconLine>
          ))}
        </Stack>
      ),
      confirmLabel: t('company.deactivate'),
      danger: true,
    });
    if (!agreed) return;
    await onDeactivate?.();
    showSuccess(t('company.deactivated', { name }));
  }

  return (
    <>
      <Card flush={work.length > 0} icon="calendar-outline" title={t('company.upcoming.title')}>
        <Loaded query={upcoming}>
          {() =>
            work.length === 0 ? (
              <Text variant="small">{t('company.upcoming.none')}</Text>
            ) : (
              work.map((each) => (
                <ListRow
                  key={each.id}
                  title={what(each)}
                  subtitle={when(each)}
                  onPress={() => openJob(each.jobId, 'days')}
                />
              ))
            )
          }
        </Loaded>
      </Card>
      {onDeactivate && (
        <Button
          danger
          kind="outlined"
          icon="remove-circle-outline"
          label={t('company.deactivate')}
          disabled={!upcoming.data}
          onPress={deactivate}
        />
      )}
    </>
  );
}
