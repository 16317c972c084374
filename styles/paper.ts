import { COLORS } from './colors';

/** Paper is white whatever the theme. */
export const PAPER_COLORS = COLORS.light;

const { text, line, outline, chart } = PAPER_COLORS;

/** Nothing rests on a background, which printers leave out. */
export const PAPER_STYLE = `
@page { margin: 40pt }
body { margin: 0; color: ${text.primary}; overflow-wrap: anywhere;
  font: 9pt/1.35 -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif }
h1 { margin: 0; font-size: 18pt; color: ${chart.trend} }
h2 { margin: 12pt 0 3pt; font-size: 11pt; break-after: avoid }
p, dd { margin: 0 }
small, th, dt { font-size: 8pt; font-weight: 400; color: ${text.muted} }
dl { display: flex; gap: 6pt; margin: 10pt 0 0 }
dl div { flex: 1; padding: 6pt 8pt; border: 1px solid ${line}; border-radius: 6pt }
dl b { display: block; font-size: 13pt }
table { width: 100%; border-collapse: collapse; margin-bottom: 3pt }
tr, svg { break-inside: avoid }
th, td { padding: 2pt 0 2pt 8pt; text-align: right; vertical-align: top; white-space: nowrap;
  border-bottom: 1px solid ${line} }
thead th { border-color: ${outline} }
tr > :first-child { padding-left: 0; text-align: left }
.words { width: 100%; text-align: left; white-space: normal }
.meal { display: inline-block; margin-right: 10pt; vertical-align: top }
svg { display: block; width: 100%; font-size: 10px; fill: ${text.muted} }
`;
