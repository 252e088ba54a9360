import type { JobStatus } from '@walkboard/domain/status';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function Chip({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  return (
    <Row gap={4} style={[styles.chip, { backgroundColor: useColors()[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="tag" color={tone}>
        {label}
      </Text>
    </Row>
  );
}

export const STATUS_TONES: Record<JobStatus, Tone> = {
  lead: 'warning',
  estimated: 'warning',
  booked: 'info',
  in_progress: 'info',
  completed: 'good',
  cancelled: 'danger',
};

export function StatusChip({ status }: { status: JobStatus }) {
  const { t } = useTranslation();
  return (
    <Chip
      label={t(`common.status.${status}`)}
      tone={STATUS_TONES[status]}
      icon={status === 'in_progress' ? 'play' : undefined}
    />
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: RADIUS.medium, maxWidth: '100%' },
});
