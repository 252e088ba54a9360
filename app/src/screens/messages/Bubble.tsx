import type { Message } from '@walkboard/domain/api/messages';
import type { Job } from '@walkboard/domain/api/records/job';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { RADIUS } from '@/constants/theme';
import { useRetryMessage } from '@/hooks/api/messages';
import { useColors } from '@/hooks/useColors';
import { useFormats } from '@/hooks/useFormats';

export function Bubble({ message, customer }: { message: Message; customer: Job['customer'] }) {
  const { t } = useTranslation();
  const colors = useColors();
  const formats = useFormats();
  const retry = useRetryMessage();
  const { id, channel, status, failure } = message;
  const isOurs = message.direction === 'out';
  const customerName = message.customerId === customer.id ? customer.name : t('messages.formerCustomer');
  const facts = [
    t(`messages.channel.${channel}`),
    formats.dateTime(message.createdAt),
    isOurs && t(`messages.status.${status}`),
  ];
  return (
    <Stack role="article" gap={4} align={isOurs ? 'flex-end' : 'flex-start'}>
      <Stack
        gap={4}
        pad={12}
        style={[styles.bubble, { backgroundColor: colors[isOurs ? 'infoTint' : 'card'] }]}
      >
        <Text variant="tag" color={isOurs ? 'info' : 'quiet'}>
          {message.senderName ?? customerName}
        </Text>
        <Text selectable>{message.body}</Text>
        <Row gap={4}>
          <Icon
            name={channel === 'sms' ? 'phone-portrait-outline' : 'chatbubble-outline'}
            size={12}
            color="quiet"
          />
          <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
        </Row>
      </Stack>
      {failure && (
        <Stack style={styles.failure}>
          <Banner
            tone="danger"
            text={t(`messages.failure.${failure}`)}
            action={{ label: t('common.retry'), onPress: () => retry.mutateAsync({ params: { id } }) }}
          />
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '88%', borderRadius: RADIUS.medium },
  failure: { width: '88%', maxWidth: 420 },
});
