import { StyleSheet } from 'react-native';

export const colors = {
  page: '#F5F5F5',
  card: '#FFFFFF',
  onColor: '#FFFFFF',
  line: '#E0E0E0',
  /** The edge of a field or a switch that is off: 3:1 against white. */
  outline: '#8A8A8A',
  scrim: 'rgba(0, 0, 0, 0.4)',
  /** For fills. As text on the page they would miss 4.5:1, so text has shades of its own. */
  fill: {
    blue: '#1A73E8',
    darkBlue: '#0D47A1',
    softBlue: '#5590EB',
    green: '#008035',
    purple: '#7C4DFF',
    orange: '#E65100',
    red: '#CA3000',
    grey: '#616161',
    black: '#212121',
  },
  /** Pale grounds for notices and chosen options. */
  tint: {
    blue: '#EDF4FE',
    green: '#EEF9F1',
    orange: '#FFF6EC',
    red: '#FFF3F0',
  },
  text: {
    primary: '#212121',
    secondary: '#424242',
    muted: '#707070',
    blue: '#1768D1',
    green: '#008035',
    orange: '#B64E00',
    red: '#CA3000',
    /** An action on the black of a toast. */
    paleBlue: '#A8C7FA',
  },
} as const;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const radius = { s: 8, m: 12, sheet: 20, round: 999 } as const;

export const TOUCH_TARGET = 44;
export const PAGE_WIDTH = 640;

/** The navigators choose another family in a browser unless told. */
export const SYSTEM_FONT = 'System';

export const text = StyleSheet.create({
  figure: { fontSize: 32, fontWeight: '700', color: colors.text.primary },
  header: { fontSize: 28, fontWeight: '700', color: colors.text.primary },
  heading: { fontSize: 20, fontWeight: '600', color: colors.text.primary },
  title: { fontSize: 18, fontWeight: '600', color: colors.text.primary },
  strong: { fontSize: 16, fontWeight: '600', color: colors.text.primary },
  name: { fontSize: 16, fontWeight: '500', color: colors.text.primary },
  body: { fontSize: 16, color: colors.text.secondary },
  label: { fontSize: 14, fontWeight: '500', color: colors.text.secondary },
  muted: { fontSize: 14, color: colors.text.muted },
  footnote: { fontSize: 14, color: colors.text.muted, textAlign: 'center' },
  error: { fontSize: 14, color: colors.text.red },
  small: { fontSize: 12, color: colors.text.muted },
});

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  screen: { flex: 1, backgroundColor: colors.page },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: space.s,
  },
  /** Wrapping rows whose items are as tall as the tallest. */
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  stack: { gap: space.l },
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.m,
    padding: space.l,
  },
  /** What is not a row in a flush card, under its title or a row. */
  inset: { padding: space.l, paddingTop: 0 },
  /** The content of a scrolling page or list. */
  page: {
    width: '100%',
    maxWidth: PAGE_WIDTH,
    alignSelf: 'center',
    padding: space.l,
  },
  hairline: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.line,
  },
  /** The box of a text, date or time field. */
  input: {
    minHeight: 48,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.m,
    backgroundColor: colors.card,
  },
});
