import { useImperativeHandle } from 'react';
import { ScrollView, View } from 'react-native';

/** Stands in for FlashList, which draws nothing without a measured layout. It draws every row at once. */
export function PlainList({
  ref,
  data,
  renderItem,
  keyExtractor,
  ListHeaderComponent,
  ListEmptyComponent,
  ListFooterComponent,
  ...scrolling
}) {
  useImperativeHandle(ref, () => ({ scrollToOffset() {}, scrollToIndex() {} }));
  return (
    <ScrollView {...scrolling}>
      {ListHeaderComponent}
      {data?.length
        ? data.map((item, index) => <View key={keyExtractor(item)}>{renderItem({ item, index })}</View>)
        : ListEmptyComponent}
      {ListFooterComponent}
    </ScrollView>
  );
}
