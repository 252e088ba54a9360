import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { Icon, type IconName } from '@/components/Icon';
import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';

interface Props {
  label: string;
  detail?: string;
  icon?: IconName;
  /** A time or an amount, at the right. */
  figure: string;
  strong?: boolean;
  /** Chips, after the detail. */
  children?: ReactNode;
}

export function SummaryLine({ label, detail, icon, figure, strong, children }: Props) {
  const variant = strong ? 'heading' : 'body';
  return (
    <Row role="group" aria-label={label} gap={12}>
      {icon && <Icon name={icon} color="quiet" />}
      <Stack gap={0} grow>
        <Text variant={variant}>{label}</Text>
        {!!detail && (
          <Row wrap>
            <Text variant="small">{detail}</Text>
            {children}
          </Row>
        )}
      </Stack>
      <Text variant={variant} align="right">
        {figure}
      </Text>
    </Row>
  );
}

/** Marks what reached the server after its job was closed out or cancelled. */
export function LateChip() {
  const { t } = useTranslation();
  return <Chip tone="warning" icon="alert-circle-outline" label={t('crew.late')} />;
}
