import { StyleSheet } from 'react-native';
import { COLORS, type Colors, type Scheme } from './colors';

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const radius = { s: 8, m: 12, sheet: 20, round: 999 } as const;

export const TOUCH_TARGET = 44;
export const PAGE_WIDTH = 640;
/** Left free at the foot of a page, so that its last control scrolls clear of a toast. */
export const TOAST_ROOM = 64;

/** How far a phone's text size enlarges figures and headers. Past it, their words break on a small phone. */
export const LARGE_TEXT_SCALE = 1.5;

/** The navigators choose another family in a browser unless told. */
export const SYSTEM_FONT = 'System';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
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
  /** What is not a row in a flush card, under its title or a row. */
  inset: { padding: space.l, paddingTop: 0 },
  /** The content of a scrolling page or list. */
  page: {
    width: '100%',
    maxWidth: PAGE_WIDTH,
    alignSelf: 'center',
    padding: space.l,
  },
});

const textIn = (colors: Colors) =>
  StyleSheet.create({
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

const surfacesIn = (colors: Colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
    card: {
      backgroundColor: colors.card,
      borderRadius: radius.m,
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

export type Theme = {
  scheme: Scheme;
  colors: Colors;
  text: ReturnType<typeof textIn>;
  surfaces: ReturnType<typeof surfacesIn>;
};

export type TextVariant = keyof Theme['text'];

function themeOf(scheme: Scheme): Theme {
  const colors = COLORS[scheme];
  return { scheme, colors, text: textIn(colors), surfaces: surfacesIn(colors) };
}

/** Components read these through `useTheme`. */
export const THEMES = { light: themeOf('light'), dark: themeOf('dark') };
