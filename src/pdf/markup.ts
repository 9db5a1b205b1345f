/** HTML that is safe to insert. Only the `markup` tag creates it from user text. */
export type Markup = { readonly source: string };

export type MarkupValue = Markup | string | number | false | null | MarkupValue[];

function renderValue(value: MarkupValue): string {
  if (value === false || value === null) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (typeof value === 'object') return value.source;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string. */
export function markup(strings: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { source: String.raw({ raw: strings }, ...values.map(renderValue)) };
}
