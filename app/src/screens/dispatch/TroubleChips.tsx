import type { BusySpan } from '@walkboard/domain/api/plan';
import type { HoursAdvisory } from '@walkboard/domain/attention/workingHours';
import type { Span } from '@walkboard/domain/time';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Layout';
import { useFormats } from '@/hooks/useFormats';
import { useBusyText } from '../plan/useBusyText';

export interface Troubles {
  /** What else holds a person or truck at the same time. */
  clashes: readonly BusySpan[];
  advisories: readonly HoursAdvisory[];
}

export function TroubleChips({ crew, clashes, advisories }: Troubles & { crew: Span }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const busyText = useBusyText();
  if (clashes.length + advisories.length === 0) return null;
  const warnings = advisories.map(({ kind, minutes }) =>
    t(`dispatch.advisory.${minutes === 0 ? 'noGap' : kind}`, { duration: formats.duration(minutes) }),
  );
  return (
    <Row wrap gap={4}>
      {clashes.map((span) => (
        <Chip key={span.key} tone="danger" label={busyText(span, crew)} />
      ))}
      {[...new Set(warnings)].map((label) => (
        <Chip key={label} tone="warning" icon="timer-outline" label={label} />
      ))}
    </Row>
  );
}
