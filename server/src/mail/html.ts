import escapeHtml from 'escape-html';

class Html {
  constructor(readonly markup: string) {}
}

export type {Html};

type HtmlValue = string | number | Html | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return value instanceof Html ? value.markup : escapeHtml(String(value));
}

/** A template tag that escapes every value except nested `html` results. */
export const html = (
  strings: TemplateStringsArray,
  ...values: HtmlValue[]
): Html => new Html(String.raw({raw: strings}, ...values.map(renderValue)));

/** Wraps `content` in the layout that every email shares. */
export function renderEmailHtml(heading: string, content: Html): string {
  return html`<!doctype html>
    <html lang="en">
      <body
        style="margin:0;padding:24px 12px;background:#F4F4F6;color:#15171C;font:16px/24px Helvetica,Arial,sans-serif">
        <div
          style="max-width:440px;margin:0 auto;padding:28px;background:#FFFFFF;border-radius:24px">
          <p style="margin:0;font-size:14px;font-weight:bold;color:#5A5E69">
            Homestand
          </p>
          <h1 style="margin:8px 0 16px;font-size:24px;line-height:32px">
            ${heading}
          </h1>
          ${content}
        </div>
      </body>
    </html>`.markup;
}
