import { isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState, type EmptyStateProps } from '@/components/EmptyState';
import { themedStyles } from '@/hooks/useColors';
import { useLayout } from '@/hooks/useLayout';
import { Place } from './Place';

interface Props {
  /** The list, calendar or map. Without it, the right side takes the whole width. */
  children: ReactNode;
  /** What is picked, if anything is. With a key, it takes the keyboard's focus as it opens. */
  detail: ReactNode;
  /** Shown while nothing is picked. Without it, the left side takes the whole width until then. */
  placeholder?: EmptyStateProps;
}

/** Two panes on a tablet or desktop. On a phone, only the left one. */
export function SplitView({ children, detail, placeholder }: Props) {
  const styles = useStyles();
  const picked = isValidElement(detail) && detail.key ? <Place key={detail.key}>{detail}</Place> : detail;
  const right = useLayout().isSplit && (picked || (placeholder && <EmptyState {...placeholder} />));
  return (
    <View style={styles.panes}>
      {!!children && (
        <View style={right ? [styles.left, placeholder && styles.list] : styles.fill}>{children}</View>
      )}
      {!!right && <View style={styles.fill}>{right}</View>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1, minWidth: 0 },
  left: { width: '45%', borderRightWidth: 1, borderColor: colors.rule },
  list: { maxWidth: 376 },
}));
