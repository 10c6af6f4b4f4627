import { BADGES, type Child, type Insight, TREND_WEEKS, type WeeklyReport } from '@chores/core';
import escapeHtml from 'escape-html';
import { CATEGORY_LOOKS } from '@/constants/looks';
import { THEMES } from '@/constants/tokens';
import { shadesOf } from './color';
import { formatDate } from './dates';
import {
  ASSIGNED,
  changeInWords,
  comparedWith,
  type Comparison,
  countsInWords,
  doneOf,
  entryTitle,
  HEADLINE_NAMES,
  headlineOf,
  type Outcome,
  outcomeOf,
  OUTCOMES,
  percent,
  rateChange,
  statementLines,
  weekDates,
} from './report';
import { formatNumber, formatSigned, plural } from './text';

interface Html {
  markup: string;
}

type Part = Html | string | number | false | null | readonly Part[];

function render(part: Part): string {
  if (part === false || part === null) return '';
  if (typeof part !== 'object') return escapeHtml(String(part));
  return 'markup' in part ? part.markup : part.map(render).join('');
}

/** Markup in which every value is escaped, unless it is markup made here. */
const html = (texts: TemplateStringsArray, ...parts: Part[]): Html => ({
  markup: texts.map((text, index) => text + render(parts[index] ?? null)).join(''),
});

const { light } = THEMES;

/**
 * Every part has a greatest height, whatever is typed into it, and together they fit both A4 and
 * US Letter. The padding stands in for page margins, which iOS ignores.
 */
function pageStyle(childColor: string): Html {
  const child = shadesOf(childColor, light);
  const markup = `
    @page { margin: 0 }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
    body { padding: 10mm 12mm 0; color: ${light.ink}; font: 9pt/1.3 Nunito, ui-rounded, system-ui, sans-serif }
    h1 { font-size: 18pt; line-height: 9mm; color: ${child.text} }
    h2 { font-size: 10pt; margin-bottom: 1.5mm; color: ${light.brand.text} }
    small { display: block; font-size: 7.5pt; color: ${light.muted} }
    header { padding: 2.5mm 4mm; border-radius: 3mm; background: ${child.tint} }
    section { display: flex; gap: 3mm; margin-top: 3mm }
    .box { flex: 1; min-width: 0; padding: 2mm 3mm; border: 0.25mm solid ${light.edge}; border-radius: 3mm }
    .figure { display: block; font-size: 15pt; line-height: 7mm; white-space: nowrap }
    .line { display: block; overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
    .lines { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; overflow-wrap: anywhere }
    .long { font-size: 6.5pt; line-height: 1 }
    .sum { display: flex; justify-content: space-between; gap: 2mm; white-space: nowrap }
    .total { margin-top: 0.5mm; border-top: 0.25mm solid ${light.edge}; font-weight: bold }
    .bars { display: flex; align-items: flex-end; gap: 1mm; height: 27mm; font-size: 6.5pt; text-align: center; white-space: nowrap }
    .bars > div { flex: 1; min-width: 0 }
    .bars i { display: block; margin: 0 0.5mm }
    table { width: 100%; margin-top: 3mm; border-collapse: collapse; table-layout: fixed }
    th, td { height: var(--row); padding: 0; border-bottom: 0.2mm solid ${light.line}; text-align: center; font-size: 8.5pt }
    th { width: 9mm; color: ${light.muted} }
    th:first-child, td:first-child { width: auto; text-align: left }
    th:last-child { width: 14mm }
    .mark { display: inline-block; width: 3.8mm; border-radius: 1mm; font-size: 7.5pt; line-height: 3.8mm; text-align: center; vertical-align: middle; background: ${light.well} }
    .done, .early { background: ${light.brand.bright} }
    .waiting { background: ${light.info.bright}; color: ${light.info.on} }
    .missed { background: ${light.danger.bright}; color: ${light.danger.on} }
    .open { background: ${light.edge} }
    .rate { background: ${child.bright} }
    footer { display: flex; gap: 4mm; margin-top: 2mm; font-size: 7.5pt; color: ${light.muted} }`;
  return { markup };
}

const MOST_ROWS = 25;
const ROW_MM = { least: 4.8, most: 9 };
const BAR_MM = 19;
/** In UTF-8 bytes, which follow the printed width across scripts better than a count of letters. */
const LONG_TITLE = 66;

/** So that the page also reads in black and white. */
const SIGNS: Record<Outcome, string> = {
  done: '✓',
  waiting: '?',
  missed: '✕',
  open: '○',
  excused: '–',
  early: '»',
  later: '›',
};
const mark = (outcome: Outcome) => html`<span class="mark ${outcome}">${SIGNS[outcome]}</span>`;

function headlines(report: WeeklyReport) {
  const box = (value: string, label: string, change: Comparison | null, unit?: string) => {
    const words = change && changeInWords(change, unit);
    return html`<div class="box">
      <b class="figure">${value}</b>${label}<small>${words}</small>
    </div>`;
  };
  return html`<section>
    ${box(doneOf(report), `Done: ${percent(report.rate)}`, rateChange(report), '%')}
    ${HEADLINE_NAMES.map((name) => headlineOf(name, report)).map(({ label, now, change }) => box(formatNumber(now), label, change))}
  </section>`;
}

const bar = (cap: string, label: string, parts: [look: string, share: number][]) =>
  html`<div>
    ${cap}${parts.map(([look, share]) => html`<i class="${look}" style="height: ${share * BAR_MM}mm"></i>`)}${label}
  </div>`;

function charts({ days, daysOff, trend }: WeeklyReport) {
  const most = Math.max(1, ...days.map(({ assigned }) => assigned));
  const byDay = days.map((day) =>
    bar(
      day.assigned > 0 ? `${day.done}/${day.assigned}` : daysOff.includes(day.date) ? 'off' : '',
      formatDate(day.date, 'EEE'),
      [...ASSIGNED].reverse().map((outcome) => [outcome, day[outcome] / most]),
    ),
  );
  const byWeek = trend.map(({ rate, weekStart }) =>
    bar(rate === null ? '–' : String(rate), formatDate(weekStart, 'd'), [
      ['rate', (rate ?? 0) / 100],
    ]),
  );
  return html`<div class="box">
      <h2>Day by day</h2>
      <div class="bars">${byDay}</div>
    </div>
    <div class="box">
      <h2>% done, ${TREND_WEEKS} weeks</h2>
      <div class="bars">${byWeek}</div>
    </div>`;
}

function statement(report: WeeklyReport) {
  const line = (label: string, amount: string, look = '') =>
    html`<div class="sum ${look}"><span>${label}</span><span>${amount}</span></div>`;
  return html`<div class="box">
    <h2>Points</h2>
    ${line('Opening balance', formatNumber(report.points.opening))}
    ${statementLines(report).map(({ label, change }) => line(label, change ? formatSigned(change) : '0'))}
    ${line('Closing balance', formatNumber(report.points.closing), 'total')}
  </div>`;
}

function notes(report: WeeklyReport, insights: Insight[]) {
  const listed = (label: string, items: string[]) =>
    items.length > 0 && html`<p class="line"><b>${label}:</b> <bdi>${items.join(' · ')}</bdi></p>`;
  const spent = statementLines(report).find(({ sum }) => sum === 'spent')?.entries ?? [];
  const lines = [
    ...insights.map(({ text }) => html`<p class="lines">• ${text}</p>`),
    listed(
      'By category',
      report.categories.map(
        (one) => `${CATEGORY_LOOKS[one.category].label} ${percent(one.rate)} (${doneOf(one)})`,
      ),
    ),
    listed('Rewards', spent.map(entryTitle)),
    listed(
      'New badges',
      report.newBadges.map(({ type }) => BADGES[type].name),
    ),
  ];
  return lines.some(Boolean) && html`<section><div class="box">${lines}</div></section>`;
}

function grid({ tasks, days, today }: WeeklyReport) {
  const shown = tasks.slice(0, MOST_ROWS);
  const row = Math.min(ROW_MM.most, (ROW_MM.least * (MOST_ROWS + 1)) / (shown.length + 1));
  const isLong = (title: string) => new TextEncoder().encode(title).length > LONG_TITLE;
  return html`<table style="--row: ${row}mm">
      <tr>
        <th>Task</th>
        ${days.map(({ date }) => html`<th>${formatDate(date, 'EEE')}</th>`)}
        <th>Done</th>
      </tr>
      ${shown.map(
        (task) =>
          html`<tr>
            <td>
              <bdi class="${isLong(task.title) ? 'lines long' : 'line'}" style="text-align: left"
                >${task.title}</bdi
              >
            </td>
            ${task.cells.map((cell) => html`<td>${cell && mark(outcomeOf(cell, today))}</td>`)}
            <td>${task.assigned > 0 ? doneOf(task) : '–'}</td>
          </tr>`,
      )}
    </table>
    <footer>
      ${(Object.keys(SIGNS) as Outcome[]).map((one) => html`<span>${mark(one)} ${OUTCOMES[one].label}</span>`)}
      ${tasks.length > shown.length && html`<b>${plural(tasks.length - shown.length, 'more task')} in the totals and the spreadsheet</b>`}
    </footer>`;
}

interface PageContent {
  title: string;
  familyName: string;
  child: Pick<Child, 'name' | 'color'>;
  report: WeeklyReport;
  insights: Insight[];
}

/** The report as one printed page. It needs no script and no other file. */
export function reportPage({ title, familyName, child, report, insights }: PageContent): string {
  const status = report.inProgress
    ? `up to ${formatDate(report.today, 'EEEE')}`
    : !report.final && 'not final';
  const facts = [
    weekDates(report.weekStart),
    status,
    countsInWords(report),
    report.previous && `compared with ${comparedWith(report)}`,
  ];
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          ${pageStyle(child.color)}
        </style>
      </head>
      <body>
        <header>
          <small class="line">${familyName}</small>
          <h1 class="line"><bdi>${child.name}</bdi>’s week</h1>
          <p class="line">${facts.filter(Boolean).join(' · ')}</p>
        </header>
        ${headlines(report)}
        <section>${charts(report)}${statement(report)}</section>
        ${notes(report, insights)} ${report.tasks.length > 0 && grid(report)}
      </body>
    </html>`.markup;
}
