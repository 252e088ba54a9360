import { StyleSheet } from 'react-native';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: Action | false;
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps) {
  return (
    <Stack align="center" justify="center" style={styles.empty}>
      <Icon name={icon} size={48} color="outline" />
      <Stack gap={4}>
        <Text variant="strong" align="center">
          {title}
        </Text>
        {!!hint && (
          <Text variant="small" align="center">
            {hint}
          </Text>
        )}
      </Stack>
      {action && <Button pill {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignSelf: 'center', maxWidth: 400, paddingHorizontal: 20, paddingVertical: 32 },
});
