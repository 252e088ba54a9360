import { Pressable } from 'react-native';
import { TAP } from '@/constants/theme';
import { Switch, type SwitchProps } from '@/device/Switch';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function Toggle({ hint, ...control }: SwitchProps & { hint?: string }) {
  const { label, value, onChange, disabled } = control;
  return (
    <Row gap={12}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => !disabled && onChange(!value)}
        style={{ flex: 1, minHeight: TAP, justifyContent: 'center' }}
      >
        <Text>{label}</Text>
        {!!hint && <Text variant="small">{hint}</Text>}
      </Pressable>
      {disabled && <Icon name="lock-closed-outline" size={16} color="quiet" />}
      <Switch {...control} />
    </Row>
  );
}
