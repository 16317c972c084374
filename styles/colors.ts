const LIGHT = {
  page: '#F5F5F5',
  card: '#FFFFFF',
  line: '#E0E0E0',
  /** The edge of a field or a switch that is off: 3:1 against a card. */
  outline: '#8A8A8A',
  scrim: 'rgba(0, 0, 0, 0.4)',
  /** Grounds for `text.onColor`. As text on the page they would miss 4.5:1, so text has shades of its own. */
  fill: {
    blue: '#1A73E8',
    darkBlue: '#0D47A1',
    green: '#008035',
    purple: '#7C4DFF',
    orange: '#E65100',
    red: '#CA3000',
    grey: '#616161',
    black: '#212121',
  },
  /** Faint grounds for notices and chosen options. */
  tint: {
    blue: '#EDF4FE',
    green: '#EEF9F1',
    orange: '#FFF6EC',
    red: '#FFF3F0',
  },
  chart: {
    reading: '#5590EB',
    trend: '#0D47A1',
    goal: '#008035',
    met: '#1A73E8',
    unmet: '#8AB4F8',
  },
  /** The water ring, on the lead card and on a plain one. */
  ring: {
    onBlue: {
      track: 'rgba(255, 255, 255, 0.25)',
      lap: '#FFFFFF',
      secondLap: '#69F0AE',
      liquid: '#0D47A1',
      figure: '#FFFFFF',
    },
    onCard: {
      track: '#EDF4FE',
      lap: '#1A73E8',
      secondLap: '#00C853',
      liquid: '#D2E3FC',
      figure: '#0D47A1',
    },
  },
  text: {
    primary: '#212121',
    secondary: '#424242',
    muted: '#6F6F6F',
    blue: '#1768D1',
    green: '#008035',
    orange: '#B64E00',
    red: '#CA3000',
    purple: '#7548F0',
    onColor: '#FFFFFF',
    /** An action on the black of a toast. */
    paleBlue: '#A8C7FA',
  },
};

export type Colors = typeof LIGHT;
export type FillName = keyof Colors['fill'];
export type TextTone = keyof Colors['text'];

const DARK: Colors = {
  page: '#121212',
  card: '#1E1E1E',
  line: '#383838',
  outline: '#8A8A8A',
  scrim: 'rgba(0, 0, 0, 0.65)',
  fill: {
    ...LIGHT.fill,
    blue: '#1A66CC',
    darkBlue: '#0A3578',
    black: '#3A3A3A',
  },
  tint: {
    blue: '#17263C',
    green: '#14291B',
    orange: '#33230F',
    red: '#361B16',
  },
  chart: {
    reading: '#4F86DB',
    trend: '#C4DAFC',
    goal: '#6DD58C',
    met: '#8AB4F8',
    unmet: '#55709C',
  },
  ring: {
    onBlue: { ...LIGHT.ring.onBlue, liquid: '#0A3578' },
    onCard: {
      track: '#26354D',
      lap: '#8AB4F8',
      secondLap: '#6DD58C',
      liquid: '#1B3A66',
      figure: '#EDEDED',
    },
  },
  text: {
    ...LIGHT.text,
    primary: '#EDEDED',
    secondary: '#CFCFCF',
    muted: '#A3A3A3',
    blue: '#8AB4F8',
    green: '#6DD58C',
    orange: '#FFB06B',
    red: '#FF9580',
    purple: '#BBA2FF',
  },
};

export const COLORS = { light: LIGHT, dark: DARK };

export type Scheme = keyof typeof COLORS;
