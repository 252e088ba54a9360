import { View, type ViewProps, type ViewStyle } from 'react-native';

/**
 * Recycled rows stand in the page in any order, which Tab and screen readers would follow. The page's style
 * sheet gives their parent the `reading-flow` that this order needs.
 */
export function ListCell({ index, style, ...props }: ViewProps & { index: number }) {
  const inOrder = { dataSet: { cell: '' }, style: [style, { readingOrder: String(index) } as ViewStyle] };
  return <View {...props} {...inOrder} />;
}
