import type { BusySpan } from '@walkboard/domain/api/plan';
import type { Board } from '@walkboard/domain/dispatch/board';
import {
  addMinutes,
  earlierOf,
  hoursSpan,
  laterOf,
  minutesBetween,
  overlaps,
  type Span,
} from '@walkboard/domain/time';
import { View } from 'react-native';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { themedStyles } from '@/hooks/useColors';
import { useFormats } from '@/hooks/useFormats';

interface Props {
  board: Board;
  /** The hours that are being filled. */
  wanted: Span;
}

/** The working day, lengthened two hours at a time until it holds the wanted hours. So its middle is a whole hour. */
function scaleOf({ board: { day, zone }, wanted }: Props): Span {
  const { start, end } = hoursSpan(day.date, '06:00', '20:00', zone);
  const room = (minutes: number) => Math.max(0, Math.ceil(minutes / 120) * 120);
  return {
    start: addMinutes(start, -room(minutesBetween(wanted.start, start))),
    end: addMinutes(end, room(minutesBetween(end, wanted.end))),
  };
}

function placeOn(scale: Span, { start, end }: Span) {
  const percent = (from: string, to: string) =>
    `${(100 * minutesBetween(from, to)) / minutesBetween(scale.start, scale.end)}%` as const;
  return {
    left: percent(scale.start, laterOf(start, scale.start)),
    right: percent(earlierOf(end, scale.end), scale.end),
  };
}

/** Someone's day as a line: grey where they are taken, red where that is in the way, and a frame around the wanted hours. */
export function DayBar({
  busy,
  obstacles,
  ...props
}: Props & Record<'busy' | 'obstacles', readonly BusySpan[]>) {
  const styles = useStyles();
  const scale = scaleOf(props);
  const blocks = (spans: readonly BusySpan[], kind: 'taken' | 'clash') =>
    spans
      .filter((span) => overlaps(span, scale))
      .map((span, index) => <View key={index} style={[styles.block, styles[kind], placeOn(scale, span)]} />);
  return (
    <View aria-hidden style={styles.bar}>
      <View style={[styles.block, styles.track]} />
      {blocks(busy, 'taken')}
      {blocks(obstacles, 'clash')}
      <View style={[styles.wanted, placeOn(scale, props.wanted)]} />
    </View>
  );
}

/** The hours over a list of rows with bars. */
export function DayScale(props: Props) {
  const styles = useStyles();
  const formats = useFormats();
  const { start, end } = scaleOf(props);
  return (
    <Row aria-hidden justify="space-between" style={styles.scale}>
      {[start, addMinutes(start, minutesBetween(start, end) / 2), end].map((at) => (
        <Text key={at} variant="caption" lines={1}>
          {formats.bareTime(at)}
        </Text>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { height: 12, marginTop: 2 },
  block: { position: 'absolute', top: 3, bottom: 3, borderRadius: 3 },
  track: { left: 0, right: 0, backgroundColor: colors.neutralTint },
  taken: { backgroundColor: colors.outline },
  clash: { backgroundColor: colors.danger },
  wanted: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderWidth: 1,
    borderRadius: 4,
    borderColor: colors.accent,
  },
  // Lines up with the bars, which lie between a row's avatar and its tick.
  scale: {
    paddingLeft: 68,
    paddingRight: 54,
    paddingTop: 8,
    paddingBottom: 4,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
}));
