import type { InventoryItem } from '@walkboard/domain/api/inventory';
import { loadOf } from '@walkboard/domain/inventory';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { TAP } from '@/constants/theme';
import { useInventoryPhotos } from '@/hooks/api/media';
import { themedStyles } from '@/hooks/useColors';
import { InventoryPhotos } from '../media/InventoryPhotos';
import { useLoadText } from './useLoadText';

interface Props {
  item: InventoryItem;
  /** False for those who only read. */
  actions: { edit: () => void; addPhoto: () => unknown } | false;
}

/** One line to an item, so that a crew can run down a whole house, with the item's photos under it. */
export function ItemRow({ item, actions }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { cubicFeet } = useLoadText();
  const hasPhotos = !!useInventoryPhotos(item.jobId, item.id).data?.length;
  const line = (
    <>
      <Text variant="strong" color="title" style={styles.qty}>
        {item.qty} ×
      </Text>
      <Text grow>{item.name}</Text>
      <Text variant="small">{cubicFeet(loadOf([item]).volumeCuFt)}</Text>
    </>
  );
  return (
    <View style={[styles.row, hasPhotos && styles.withPhotos]}>
      {actions ? (
        <Row gap={0}>
          <Touchable onPress={actions.edit} style={[styles.line, styles.beside]}>
            {line}
          </Touchable>
          <IconButton
            icon="camera-outline"
            label={t('inventory.addPhoto', { name: item.name })}
            onPress={actions.addPhoto}
          />
        </Row>
      ) : (
        <View accessible style={styles.line}>
          {line}
        </View>
      )}
      <InventoryPhotos jobId={item.jobId} itemId={item.id} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    paddingLeft: 16,
    paddingRight: 8,
    paddingVertical: 4,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: TAP, paddingRight: 8 },
  withPhotos: { paddingBottom: 16 },
  beside: { flex: 1 },
  qty: { minWidth: 40 },
}));
