/** Markup that is safe to send. Only `html` makes it. */
export type Html = { readonly markup: string };

type Content = string | number | Html | Html[];

/** A template in which every value stays text, unless it is itself `Html`. */
export function html(parts: TemplateStringsArray, ...values: Content[]): Html {
  return { markup: String.raw({ raw: parts }, ...values.map(toMarkup)) };
}

function toMarkup(content: Content): string {
  if (Array.isArray(content)) return content.map(toMarkup).join('');
  if (typeof content === 'object') return content.markup;
  return String(content).replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
}
