import type { Conflict } from '@walkboard/domain/api/plan';
import { groupBy } from '@walkboard/domain/groupBy';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useFormats } from '@/hooks/useFormats';
import { useBusyText } from './useBusyText';

/** Those whom the same job holds at the same time. */
function Cause({ held }: { held: Conflict[] }) {
  const busyText = useBusyText();
  const formats = useFormats();
  const trucksFirst = [...held].sort((a, b) => Number(!a.truckId) - Number(!b.truckId));
  const [first] = trucksFirst;
  if (!first) return null;
  return (
    <Row role="listitem" gap={12} align="flex-start">
      <Icon name={first.truckId ? 'bus-outline' : 'person-outline'} color="danger" />
      <Stack gap={0} grow>
        <Text variant="strong">{trucksFirst.map(({ name }) => name).join(', ')}</Text>
        <Text variant="small" color="danger">
          {busyText(first)}
        </Text>
        <Text variant="caption">{formats.date(formats.dateOf(first.start))}</Text>
      </Stack>
    </Row>
  );
}

export function ConflictList({ conflicts }: { conflicts: Conflict[] }) {
  const byCause = groupBy(conflicts, ({ kind, jobId, absenceId, start, end }) =>
    [kind, jobId, absenceId, start, end].join(),
  );
  return (
    <Stack role="list">
      {[...byCause].map(([cause, held]) => (
        <Cause key={cause} held={held} />
      ))}
    </Stack>
  );
}
