import { Circle, G, Path, Rect } from 'react-native-svg';

/** Walkboard's mark, a ramp up to a truck, on a 64 by 64 grid. assets/mark.svg is the same drawing. */
export function Mark({ ink, ramp, ground }: { ink: string; ramp: string; ground: string }) {
  return (
    <G>
      <Rect x={24} y={18} width={21} height={22} rx={2} fill={ink} />
      <Path d="M47 25h4.5a3 3 0 0 1 2.5 1.4l3 4.9V38a2 2 0 0 1-2 2h-8z" fill={ink} />
      <Circle cx={32} cy={41.5} r={4.5} fill={ink} stroke={ground} strokeWidth={2} />
      <Circle cx={50.5} cy={41.5} r={4.5} fill={ink} stroke={ground} strokeWidth={2} />
      <Path d="M7.5 43.5 22 38.3" stroke={ramp} strokeWidth={3} strokeLinecap="round" />
      <Path d="m8.3 32.6 7-2.5 2.5 7-7 2.5z" fill={ramp} />
    </G>
  );
}
