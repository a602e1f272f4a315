/** Markup that `buildHtml` has already escaped. */
export interface Html {
  markup: string;
}

type HtmlValue = Html | Html[] | string | number | false | null;

function serializeValue(value: HtmlValue | undefined): string {
  if (value === false || value === null || value === undefined) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (typeof value === 'object') return value.markup;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string, so that users' text stays text. */
export function buildHtml(parts: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: parts.map((part, index) => part + serializeValue(values[index])).join('') };
}
