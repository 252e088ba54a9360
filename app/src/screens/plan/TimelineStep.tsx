import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useColors';

const MARK = 32;

interface Props {
  icon: IconName;
  /** Time that passes between stages. */
  pause?: boolean;
  first?: boolean;
  last: boolean;
  children: ReactNode;
}

/** One stop on the line that runs down the left of a plan. */
export function TimelineStep({ icon, pause, first, last, children }: Props) {
  const styles = useStyles();
  return (
    <Row role="listitem" align="stretch">
      <View style={styles.rail}>
        <View style={[styles.above, !first && styles.line]} />
        <View style={[styles.mark, pause && styles.pause]}>
          <Icon name={icon} size={18} color={pause ? 'accent' : 'onAccent'} />
        </View>
        <View style={[styles.below, !last && styles.line]} />
      </View>
      <View style={[styles.body, !last && styles.spaced]}>{children}</View>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  rail: { width: MARK, alignItems: 'center' },
  above: { height: 10 },
  below: { flex: 1 },
  line: { width: 2, backgroundColor: colors.accent },
  mark: {
    width: MARK,
    height: MARK,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
  pause: { backgroundColor: colors.page },
  body: { flex: 1 },
  spaced: { paddingBottom: 12 },
}));
