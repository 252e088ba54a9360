import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { RADIUS, TAP } from '@/constants/theme';
import { themedStyles } from '@/hooks/useColors';
import { useLayout } from '@/hooks/useLayout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
  icon?: IconName;
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Four or more wrap by halves, so that none is left alone on its line. */
function halvesOf<Item>(items: readonly Item[]): (readonly Item[])[] {
  const middle = Math.ceil(items.length / 2);
  return items.length < 4 ? [items] : [items.slice(0, middle), items.slice(middle)];
}

/** A few choices, all in view. They wrap where a row is too narrow. */
export function Segmented<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();

  function segment(option: Option<Value>) {
    const chosen = option.value === value;
    const ink = chosen ? 'onAccent' : 'accent';
    return (
      <Touchable
        key={option.label}
        role="radio"
        aria-label={option.label}
        aria-checked={chosen}
        onPress={() => onChange(option.value)}
        style={[styles.segment, chosen && styles.chosenSegment]}
      >
        {option.icon && <Icon name={option.icon} size={18} color={ink} />}
        <Text variant="label" color={ink}>
          {option.label}
        </Text>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.segments}>
      {halvesOf(options).map((half, index) => (
        <View key={index} style={[styles.segments, { flexGrow: half.length }]}>
          {half.map(segment)}
        </View>
      ))}
    </View>
  );
}

/** The tabs inside a screen. On a phone they scroll, keeping the open one in view; on wider screens they wrap. */
export function SectionTabs<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  const { isSplit } = useLayout();
  const scroller = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const offset = offsets[value ?? ''] ?? 0;
  useEffect(() => void scroller.current?.scrollTo({ x: Math.max(0, offset - 120) }), [offset]);

  const [widths, setWidths] = useState({ whole: 0, passed: 0, seen: 0 });
  const measure = (changes: Partial<typeof widths>) => setWidths((known) => ({ ...known, ...changes }));

  const tab = (option: Option<Value>) => (
    <Touchable
      key={option.value}
      role="tab"
      aria-selected={option.value === value}
      onPress={() => onChange(option.value)}
      onLayout={({ nativeEvent: { layout } }) =>
        setOffsets((known) => ({ ...known, [option.value]: layout.x }))
      }
      style={[styles.tab, isSplit && styles.tight, option.value === value && styles.openTab]}
    >
      <Text variant="label" color={option.value === value ? 'accent' : 'quiet'}>
        {option.label}
      </Text>
    </Touchable>
  );
  return (
    <View style={styles.bar}>
      {isSplit ? (
        <View role="tablist" aria-label={label} style={[styles.tabs, styles.wrapped]}>
          {halvesOf(options).map((half, index) => (
            <View key={index} style={styles.wrapped}>
              {half.map(tab)}
            </View>
          ))}
        </View>
      ) : (
        <>
          <ScrollView
            ref={scroller}
            horizontal
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={100}
            onLayout={({ nativeEvent: { layout } }) => measure({ seen: layout.width })}
            onContentSizeChange={(whole) => measure({ whole })}
            onScroll={({ nativeEvent: { contentOffset } }) => measure({ passed: contentOffset.x })}
          >
            <View role="tablist" aria-label={label} style={styles.tabs}>
              {options.map(tab)}
            </View>
          </ScrollView>
          {widths.whole - widths.passed - widths.seen > 8 && (
            <View style={styles.more}>
              <Icon name="chevron-forward" size={18} />
            </View>
          )}
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  segments: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, maxWidth: '100%' },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TAP,
    maxWidth: '100%',
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: RADIUS.small,
  },
  chosenSegment: { backgroundColor: colors.accent },
  more: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    paddingHorizontal: 4,
    backgroundColor: colors.page,
    boxShadow: `-8px 0 8px ${colors.page}`,
    pointerEvents: 'none',
  },
  bar: { borderBottomWidth: 1, borderColor: colors.rule },
  tabs: { flexDirection: 'row', paddingHorizontal: 8 },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
  tab: {
    minHeight: TAP,
    minWidth: TAP,
    paddingHorizontal: 8,
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderTopWidth: 3,
    borderColor: 'transparent',
  },
  tight: { paddingHorizontal: 6 },
  openTab: { borderBottomColor: colors.accent },
}));
