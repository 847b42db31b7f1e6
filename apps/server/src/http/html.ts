import type { FastifyReply } from 'fastify';

/** Markup that is safe to send, because `html` has escaped every value in it. */
export interface Html {
  readonly markup: string;
}

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes each interpolated string and keeps nested `Html` as it is. */
export function html(literals: TemplateStringsArray, ...values: (Html | string | number)[]): Html {
  const parts = values.map((value) => (typeof value === 'object' ? value.markup : escapeText(String(value))));
  return { markup: String.raw({ raw: literals }, ...parts) };
}

const PAGE_STYLE = html`<style>
  :root {
    color-scheme: light dark;
    --background: #faf7f2;
    --surface: #fff;
    --border: #e6dfd5;
    --text: #221c20;
    --text-secondary: #6b6168;
    --accent: #5c2d57;
    --on-accent: #fff;
    --destructive: #a3261f;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #161316;
      --surface: #231f23;
      --border: #383238;
      --text: #f5f0ec;
      --text-secondary: #b0a6ad;
      --accent: #e2b6dc;
      --on-accent: #2a1228;
      --destructive: #f2a19b;
    }
  }
  * {
    box-sizing: border-box;
  }
  body {
    max-width: 40rem;
    margin: 0 auto;
    padding: 32px 20px;
    background: var(--background);
    color: var(--text);
    overflow-wrap: break-word;
    font:
      1rem/1.5 system-ui,
      sans-serif;
  }
  header {
    color: var(--accent);
    font-weight: 600;
  }
  h1,
  h2 {
    font-family: ui-serif, Georgia, serif;
    line-height: 1.2;
  }
  h2 {
    margin-top: 32px;
    font-size: 1.375rem;
  }
  li {
    margin-bottom: 8px;
  }
  a {
    color: var(--accent);
  }
  footer {
    margin-top: 48px;
    color: var(--text-secondary);
    font-size: 0.875rem;
  }
  label {
    display: block;
    margin-top: 16px;
    font-weight: 600;
  }
  input {
    width: 100%;
    min-height: 52px;
    margin-top: 4px;
    padding: 0 16px;
    border: 1px solid var(--border);
    border-radius: 14px;
    background: var(--surface);
    color: inherit;
    font: inherit;
    font-weight: 400;
  }
  .button {
    display: block;
    width: 100%;
    margin: 24px 0;
    padding: 14px;
    border: 0;
    border-radius: 26px;
    background: var(--accent);
    color: var(--on-accent);
    font: inherit;
    font-weight: 600;
    text-align: center;
    text-decoration: none;
    cursor: pointer;
  }
  .destructive {
    background: var(--destructive);
  }
  [role='alert'] {
    color: var(--destructive);
    font-weight: 600;
  }
</style>`;

export interface Page {
  title: string;
  content: Html;
}

export function sendPage(reply: FastifyReply, { title, content }: Page): FastifyReply {
  const document = html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Food Journal</title>
        ${PAGE_STYLE}
      </head>
      <body>
        <header>Food Journal</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
        <footer>
          <a href="/privacy">Privacy</a> · <a href="/terms">Terms</a> ·
          <a href="/delete-account">Delete your account</a>
        </footer>
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').send(document.markup);
}
