import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/components/Button';
import { StatusChip } from '@/components/Chip';
import { Row } from '@/components/Layout';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useOwed, useReceived, useSummary } from '@/hooks/api/billing';
import { useFormats } from '@/hooks/useFormats';
import { useOpenJob } from '@/navigation/useOpenJob';
import { Figure } from './Figures';
import { METHOD_ICONS } from './PaymentRow';
import { usePaymentText } from './usePaymentText';

function useOpenJobs(): Action {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('billing.openJobs'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Jobs' }, { pop: true }),
  };
}

function useTotal(name: 'receivedCents' | 'owedCents') {
  const { t } = useTranslation();
  const summary = useSummary().data;
  return summary && <Figure strong label={t('billing.total')} cents={summary[name]} />;
}

export function ReceivedScreen() {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { howAndWhen } = usePaymentText();
  const { openJob } = useOpenJob();
  return (
    <Screen title={t('billing.received')} footer={useTotal('receivedCents')}>
      <List
        query={useReceived()}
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
                  {howAndWhen(payment)}
                </Text>
              </>
            }
            onPress={() => openJob(payment.jobId, 'payments')}
          />
        )}
      />
    </Screen>
  );
}

export function OwedScreen() {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { openJob } = useOpenJob();
  return (
    <Screen title={t('billing.owed')} footer={useTotal('owedCents')}>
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
            onPress={() => openJob(job.id, 'payments')}
          >
            <Row>
              <StatusChip status={job.status} />
            </Row>
          </ListRow>
        )}
      />
    </Screen>
  );
}
