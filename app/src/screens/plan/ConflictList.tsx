import type { Conflict } from '@walkboard/domain/api/plan';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useFormats } from '@/hooks/useFormats';
import { useBusyText } from './useBusyText';

export function ConflictList({ conflicts }: { conflicts: Conflict[] }) {
  const busyText = useBusyText();
  const formats = useFormats();
  return (
    <Stack role="list">
      {conflicts.map((conflict) => (
        <Row key={conflict.key} role="listitem" gap={12} align="flex-start">
          <Icon name={conflict.truckId ? 'bus-outline' : 'person-outline'} color="danger" />
          <Stack gap={0} grow>
            <Row align="baseline">
              <Text variant="strong" grow>
                {conflict.name}
              </Text>
              <Text variant="caption">{formats.date(formats.dateOf(conflict.start))}</Text>
            </Row>
            <Text variant="small" color="danger">
              {busyText(conflict)}
            </Text>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}
