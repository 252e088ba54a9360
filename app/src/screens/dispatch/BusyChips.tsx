import type { BusySpan } from '@walkboard/domain/api/plan';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Layout';
import { useBusyText } from '../plan/useBusyText';

export function BusyChips({ spans }: { spans: readonly BusySpan[] }) {
  const busyText = useBusyText();
  if (spans.length === 0) return null;
  return (
    <Row wrap gap={4}>
      {spans.map((span) => (
        <Chip key={span.key} tone="danger" label={busyText(span)} />
      ))}
    </Row>
  );
}
