/** HTML that is safe to place in a page. A plain string is always text. */
export type Markup = { readonly html: string };

export type Content = Markup | string | number | false | undefined | Content[];

type Attributes = Record<string, string | number | undefined>;

const escaped = (text: string | number): string =>
  String(text).replace(/[&<>"']/g, sign => `&#${sign.charCodeAt(0)};`);

function htmlOf(content: Content): string {
  if (content === false || content === undefined) return '';
  if (Array.isArray(content)) return content.map(htmlOf).join('');
  return typeof content === 'object' ? content.html : escaped(content);
}

/** An element that has an end tag. Its attributes' values and its text are escaped. */
export function element(
  tag: string,
  attributes: Attributes,
  ...content: Content[]
): Markup {
  const written = Object.entries(attributes)
    .map(([name, value]) =>
      value === undefined ? '' : ` ${name}="${escaped(value)}"`,
    )
    .join('');
  return { html: `<${tag}${written}>${htmlOf(content)}</${tag}>` };
}

/** A whole document, which may load and run nothing. `style` is trusted. */
export function documentOf(
  head: { language: string; title: string; style: string },
  ...body: Content[]
): string {
  const settings = {
    html: `<meta charset="utf-8"><meta name="viewport" content="width=device-width"><meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'"><style>${head.style}</style>`,
  };
  const { html } = element(
    'html',
    { lang: head.language },
    element('head', {}, settings, element('title', {}, head.title)),
    element('body', {}, element('main', {}, body)),
  );
  return `<!doctype html>${html}`;
}
