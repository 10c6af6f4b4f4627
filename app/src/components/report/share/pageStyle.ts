import { THEMES } from '@/constants/tokens';
import { shadesOf } from '@/utils/color';
import type { Html } from './html';

const { light } = THEMES;

/**
 * Every part has a greatest height, whatever is typed into it, and together they fit both A4 and
 * US Letter. The padding stands in for page margins, which iOS ignores.
 */
export function pageStyle(childColor: string): Html {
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
    .done { background: ${light.brand.bright} }
    .waiting { background: ${light.info.bright}; color: ${light.info.on} }
    .missed { background: ${light.danger.bright}; color: ${light.danger.on} }
    .open { background: ${light.edge} }
    .rate { background: ${child.bright} }
    footer { display: flex; gap: 4mm; margin-top: 2mm; font-size: 7.5pt; color: ${light.muted} }`;
  return { markup };
}
