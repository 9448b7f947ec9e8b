import escapeHtml from 'escape-html';

/** HTML that `markup` built, and that is therefore safe to nest. */
export class Markup {
  constructor(readonly source: string) {}
}

export type Content = Markup | string | number | false | null | undefined | readonly Content[];

function render(content: Content): string {
  if (content instanceof Markup) return content.source;
  if (Array.isArray(content)) return content.map(render).join('');
  return content || content === 0 ? escapeHtml(String(content)) : '';
}

/** Every value is escaped, so a name or a note can never become markup. */
export const markup = (strings: TemplateStringsArray, ...values: Content[]): Markup =>
  new Markup(strings.reduce((source, text, index) => source + render(values[index - 1]) + text));
