import escapeHtml from 'escape-html';

/** Text that is already HTML. Whatever else is written into a template gets escaped. */
export class Markup {
  constructor(readonly text: string) {}
}

type Value = Markup | string | false | undefined | Value[];

export function html(parts: TemplateStringsArray, ...values: Value[]): Markup {
  return new Markup(String.raw({ raw: parts }, ...values.map(render)));
}

function render(value: Value): string {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(render).join('');
  return value ? escapeHtml(value) : '';
}
