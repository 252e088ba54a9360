import { useNavigation } from '@react-navigation/native';
import { field } from '@walkboard/domain/api/fields';
import { monthFrom, type PlainDate } from '@walkboard/domain/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, type Action } from '@/components/Button';
import { StatusChip } from '@/components/Chip';
import { Row, Rule, Stack } from '@/components/Layout';
import { List, ListTitle } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useOwed, useReceived, useSummary } from '@/hooks/api/billing';
import { useFormats, useToday } from '@/hooks/useFormats';
import { JobSplit } from '@/navigation/JobSplit';
import { Place } from '@/navigation/Place';
import { useLinkParams } from '@/navigation/useLinkParams';
import { useOpenJob } from '@/navigation/useOpenJob';
import { Figure } from './Figures';
import { METHOD_ICONS } from './PaymentRow';
import { useMoneyList } from './useMoneyList';
import { usePaymentText } from './usePaymentText';

function useOpenJobs(): Action {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('billing.openJobs'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Jobs' }, { pop: true }),
  };
}

/** A list over its total: on a screen of its own, or on a split tab with the picked job beside it. */
function MoneyFrame({
  list,
  month,
  children,
}: {
  list: 'received' | 'owed';
  month?: PlainDate;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const { openList, closeList } = useMoneyList();
  const summary = useSummary({ month }).data;
  const title = t(`billing.${list}`);
  const total = summary && <Figure strong label={t('billing.total')} cents={summary[`${list}Cents`]} />;
  if (!openList) {
    return (
      <Screen title={title} footer={total}>
        {children}
      </Screen>
    );
  }
  return (
    <JobSplit>
      <Place>
        <ListTitle title={title} onBack={closeList} />
        <Rule />
        {children}
        <Rule />
        <Stack pad={16}>{total}</Stack>
      </Place>
    </JobSplit>
  );
}

export function ReceivedList() {
  const { t } = useTranslation();
  const { money, datePart } = useFormats();
  const { howAndDay } = usePaymentText();
  const { openJob, openJobId } = useOpenJob();
  const [params, setParams] = useLinkParams<'month'>();
  const thisMonth = monthFrom(useToday(), 0);
  // This month goes unnamed, so its total is the tile's own.
  const ifPast = (date?: PlainDate) => (date && date < thisMonth ? monthFrom(date, 0) : undefined);
  const month = ifPast(field.date.safeParse(params.month).data);
  const first = month ?? thisMonth;
  const turn = (months: number) => setParams({ month: ifPast(monthFrom(first, months)) });
  return (
    <MoneyFrame list="received" month={month}>
      <Row gap={0} pad={4}>
        <IconButton icon="chevron-back" label={t('billing.monthBefore')} onPress={() => turn(-1)} />
        <Text aria-live="polite" variant="strong" align="center" grow>
          {datePart(first, { month: 'long', year: 'numeric' })}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('billing.monthAfter')}
          disabled={!month}
          onPress={() => turn(1)}
        />
      </Row>
      <Rule />
      <List
        query={useReceived(month)}
        empty={{
          icon: 'wallet-outline',
          title: t('billing.nothingReceived'),
          hint: t('billing.nothingReceivedHint'),
          action: useOpenJobs(),
        }}
        renderItem={(payment) => (
          <ListRow
            icon={METHOD_ICONS[payment.method]}
            title={t('common.job', { number: payment.jobNumber })}
            subtitle={payment.customerName}
            trailing={
              <>
                <Text variant="strong">{money(payment.amountCents)}</Text>
                <Text variant="caption" align="right">
                  {howAndDay(payment)}
                </Text>
              </>
            }
            selected={payment.jobId === openJobId}
            onPress={() => openJob(payment.jobId, 'payments')}
          />
        )}
      />
    </MoneyFrame>
  );
}

export function OwedList() {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { openJob, openJobId } = useOpenJob();
  return (
    <MoneyFrame list="owed">
      <List
        query={useOwed()}
        empty={{
          icon: 'checkmark-circle-outline',
          title: t('billing.nothingOwed'),
          hint: t('billing.nothingOwedHint'),
          action: useOpenJobs(),
        }}
        renderItem={(job) => (
          <ListRow
            icon="cube-outline"
            title={t('common.job', { number: job.jobNumber })}
            subtitle={job.customerName}
            trailing={
              <>
                <Text variant="strong">{money(job.dueCents)}</Text>
                <Text variant="caption">{t('billing.ofTotal', { total: money(job.totalCents) })}</Text>
              </>
            }
            selected={job.id === openJobId}
            onPress={() => openJob(job.id, 'payments')}
          >
            <Row>
              <StatusChip status={job.status} />
            </Row>
          </ListRow>
        )}
      />
    </MoneyFrame>
  );
}
