import escapeHtml from 'escape-html';

export interface Html {
  markup: string;
}

type Part = Html | string | false | undefined | Part[];

function render(part: Part): string {
  if (Array.isArray(part)) return part.map(render).join('');
  if (!part) return '';
  return typeof part === 'string' ? escapeHtml(part) : part.markup;
}

/** A template in which every string is escaped, and only another template counts as markup. */
export function html(literals: TemplateStringsArray, ...parts: Part[]): Html {
  return { markup: String.raw({ raw: literals }, ...parts.map(render)) };
}
