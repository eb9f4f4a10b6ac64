import { escapeMarkup } from '../escapeMarkup';

/** HTML or SVG source that is safe to embed. */
export interface Markup {
  readonly source: string;
}

/** Strings are text and get escaped. False, null and undefined render as nothing. */
export type MarkupContent = Markup | string | number | false | null | undefined | MarkupContent[];

function serializeContent(content: MarkupContent): string {
  if (content === false || content === null || content === undefined) return '';
  if (Array.isArray(content)) return content.map(serializeContent).join('');
  return typeof content === 'object' ? content.source : escapeMarkup(String(content));
}

/** A template tag that escapes every interpolated string, so that users' text cannot become markup. */
export function markup(literals: TemplateStringsArray, ...values: MarkupContent[]): Markup {
  return { source: literals.map((literal, index) => literal + serializeContent(values[index])).join('') };
}
