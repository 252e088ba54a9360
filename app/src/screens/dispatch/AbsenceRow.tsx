import type { Absence } from '@walkboard/domain/api/dispatch';
import type { ComponentProps } from 'react';
import { Avatar } from '@/components/Avatar';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { useSpanText } from '../plan/useSpanText';
import { reasonIcon } from './reasonIcon';
import { useReasonText } from './useReasonText';

/** Who is away, when and why. `children` are more chips. */
export function AbsenceRow({
  absence,
  children,
  ...row
}: { absence: Absence } & Pick<ComponentProps<typeof ListRow>, 'onPress' | 'actions' | 'children'>) {
  const { name, truckId, reason } = absence;
  return (
    <ListRow
      {...row}
      title={name}
      subtitle={useSpanText()(absence)}
      leading={<Avatar name={name} icon={truckId ? 'bus-outline' : undefined} />}
    >
      <Row wrap gap={4}>
        <Chip icon={reasonIcon(reason)} label={useReasonText()(reason)} />
        {children}
      </Row>
    </ListRow>
  );
}
