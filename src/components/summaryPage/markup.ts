/** HTML in which all text has been escaped. */
export interface Markup {
  html: string;
}

type Content = Markup | string | number | null | Content[];

function serializeContent(content: Content): string {
  if (content === null) return '';
  if (Array.isArray(content)) return content.map(serializeContent).join('');
  if (typeof content === 'object') return content.html;
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes each interpolated value unless it is `Markup` already. */
export function markup(literals: TemplateStringsArray, ...values: Content[]): Markup {
  const parts = literals.map((literal, index) => literal + serializeContent(values[index] ?? null));
  return { html: parts.join('') };
}
