import escapeHtml from 'escape-html';

/** Markup that is safe to insert. Only the `html` tag makes one. */
class SafeHtml {
  constructor(readonly markup: string) {}
}

export type { SafeHtml };

type HtmlValue = SafeHtml | string | number | false | null | undefined | HtmlValue[];

/** A template tag that escapes every interpolated string. Arrays are joined, and false and null are left out. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): SafeHtml {
  return new SafeHtml(strings.map((literal, index) => literal + renderValue(values[index])).join(''));
}

function renderValue(value: HtmlValue): string {
  if (value instanceof SafeHtml) {
    return value.markup;
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return value === false || value === null || value === undefined ? '' : escapeHtml(String(value));
}
