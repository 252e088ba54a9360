import { Platform } from 'react-native';
import bold from '../../assets/fonts/PublicSans-Bold.ttf';
import regular from '../../assets/fonts/PublicSans-Regular.ttf';
import semiBold from '../../assets/fonts/PublicSans-SemiBold.ttf';

/** Each has a colour of its name for text and icons, and a `Tint` to put behind them. */
export type Tone = 'neutral' | 'info' | 'good' | 'warning' | 'danger';

const light = {
  page: '#FFFFFF',
  card: '#F5F5F5',
  raised: '#FFFFFF',
  rule: '#DDE2E8',
  outline: '#7B8794',
  header: '#0458AB',
  onHeader: '#FFFFFF',
  onHeaderQuiet: '#DCE9F7',
  headerTint: '#FFFFFF26',
  accent: '#0458AB',
  onAccent: '#FFFFFF',
  title: '#0458AB',
  text: '#333333',
  quiet: '#545257',
  neutral: '#545257',
  neutralTint: '#E9EBEE',
  info: '#0458AB',
  infoTint: '#E3EFFB',
  good: '#1B6E2F',
  goodTint: '#E3F5E6',
  warning: '#8A5200',
  warningTint: '#FFF3DC',
  danger: '#B3261E',
  dangerTint: '#FDE9E7',
  scrim: '#00000080',
  shadow: '#0A1C3033',
  // The same in both themes: the mark, the ground of photos, and the paper under a signature.
  brand: '#0458AB',
  ramp: '#FFC166',
  black: '#000000',
  white: '#FFFFFF',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  page: '#112A4A',
  card: '#1E3A5F',
  raised: '#173256',
  rule: '#31507A',
  outline: '#7F98B8',
  header: '#0A1C30',
  onHeaderQuiet: '#B8C7D9',
  accent: '#A1C6EA',
  onAccent: '#0A1C30',
  title: '#FFFFFF',
  text: '#FFFFFF',
  quiet: '#B8C7D9',
  neutral: '#CBD6E4',
  neutralTint: '#2C476B',
  info: '#A1C6EA',
  infoTint: '#1B4475',
  good: '#7FDC8F',
  goodTint: '#17453F',
  warning: '#FFC166',
  warningTint: '#453B2C',
  danger: '#FFA39B',
  dangerTint: '#4E2C3C',
  shadow: '#00000066',
};

export const PALETTES = { light, dark };

export const RADIUS = { small: 8, medium: 12, large: 20, round: 999 };

/** The least height and width of anything that can be tapped. */
export const TAP = 44;

/** Forms and text grow no wider than this. */
export const COLUMN_WIDTH = 760;

export const FONT_FILES = {
  'PublicSans-Regular': regular,
  'PublicSans-SemiBold': semiBold,
  'PublicSans-Bold': bold,
};

const family = (name: keyof typeof FONT_FILES) =>
  Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;

export const FONTS = {
  regular: family('PublicSans-Regular'),
  semiBold: family('PublicSans-SemiBold'),
  bold: family('PublicSans-Bold'),
};
