import escapeHtml from 'escape-html';

export interface Html {
  markup: string;
}

type Part = Html | string | number | false | null | readonly Part[];

function render(part: Part): string {
  if (part === false || part === null) return '';
  if (typeof part !== 'object') return escapeHtml(String(part));
  return 'markup' in part ? part.markup : part.map(render).join('');
}

/** Markup in which every value is escaped, unless it is markup made here. */
export const html = (texts: TemplateStringsArray, ...parts: Part[]): Html => ({
  markup: texts.map((text, index) => text + render(parts[index] ?? null)).join(''),
});
