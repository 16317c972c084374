import type { TFunction } from 'i18next';
import { LATE_FROM_MINUTES } from '../../../core/data/meals/outcomes';
import { trendChangeIn } from '../../../core/data/progress/trendChange';
import { dayNumber } from '../../../core/data/time/calendar';
import type { RangeSummary } from '../../../core/data/water/waterHistory';
import { stretchBetween } from '../../../core/data/weighIns/weightChart';
import type { Report } from '../../../store/progress/commands';
import { PAPER_STYLE } from '../../../styles/paper';
import type { Formats } from '../../../utils/formats';
import { documentOf, element, type Content } from '../../../utils/markup';
import {
  missedFigure,
  onTimeFigure,
  trendFigure,
  waterFigure,
  type Figure,
} from '../progressWords';
import { tableByDay, tableByMeal } from './reportTables';
import weightPicture from './weightPicture';

const section = (title: string, ...content: Content[]): Content =>
  element('section', {}, element('h2', {}, title), content);

const paragraph = (text: string): Content => element('p', {}, text);

const footnote = (text: string): Content =>
  element('p', {}, element('small', {}, text));

const figureBox = ({ label, figure, line }: Figure): Content =>
  element(
    'div',
    {},
    element('dt', {}, label),
    element(
      'dd',
      {},
      element('b', {}, figure),
      ' ',
      element('small', {}, line),
    ),
  );

function weightPart(
  { weights, range }: Report,
  formats: Formats,
  t: TFunction,
): Content {
  const stretch = stretchBetween(
    weights,
    dayNumber(range.from),
    dayNumber(range.to),
  );
  const last = stretch.points.at(-1);
  if (!last) return paragraph(t('progress.report.noWeighIns'));
  const caption = t('progress.report.chart', {
    trend: formats.weight(last.trendKg),
    date: formats.day(last.date),
  });
  // A single day has no time axis.
  if (range.from === range.to) return paragraph(formats.weight(last.weightKg));
  return [weightPicture(stretch, caption, formats), footnote(caption)];
}

function drinksPart(
  { shares, loggedDays, metDays }: RangeSummary,
  formats: Formats,
  t: TFunction,
): Content {
  if (loggedDays === 0) return paragraph(t('progress.water.none'));
  const drunk = shares.map(
    ({ drink, totalMl, percent }) =>
      `${t(`water.drinks.${drink}`)} ${formats.volume(totalMl)} (${t('water.percent', { percent })})`,
  );
  return [
    paragraph(drunk.join(' · ')),
    footnote(t('water.history.metOn', { met: metDays, count: loggedDays })),
  ];
}

/** The report as one HTML document that needs no other file. */
export default function reportPage(
  report: Report,
  formats: Formats,
  t: TFunction,
): string {
  const { range, meals, drinks, weights } = report;
  const heading = t('progress.report.title');
  const dates = `${formats.longDate(range.from)} – ${formats.longDate(range.to)}`;
  const figures = [
    onTimeFigure(meals, t),
    missedFigure(meals, t),
    trendFigure(trendChangeIn(weights, range), formats, t),
    ...(drinks ? [waterFigure(drinks, formats, t)] : []),
  ];
  return documentOf(
    {
      language: formats.language,
      title: `${heading}, ${dates}`,
      style: PAPER_STYLE,
    },
    element('h1', {}, heading),
    paragraph(t('shell.pageTitle', { title: dates })),
    element('dl', {}, figures.map(figureBox)),
    section(t('progress.report.weight'), weightPart(report, formats, t)),
    section(
      t('progress.meals'),
      tableByMeal(meals, t),
      footnote(t('progress.rule', { minutes: LATE_FROM_MINUTES })),
    ),
    drinks &&
      section(t('progress.report.drinks'), drinksPart(drinks, formats, t)),
    section(t('progress.report.dayByDay'), tableByDay(report, formats, t)),
  );
}
