import { colors } from '@jabstep/design-tokens';
import { escape } from 'es-toolkit';

// Building blocks for web pages and mail. Each escapes its text. Styles are inline because mail
// clients drop style sheets.

export interface Link {
  label: string;
  url: string;
}

const BUTTON_STYLE = `display:inline-block;margin:8px 0;padding:16px 28px;border:0;background:${colors.action};color:${colors.page};font:italic 700 16px sans-serif;letter-spacing:2px;text-decoration:none;text-transform:uppercase`;

export function renderParagraph(text: string): string {
  return `<p style="line-height:1.55">${escape(text)}</p>`;
}

export function renderSubheading(text: string): string {
  return `<h2 style="margin:28px 0 0;font-size:14px;letter-spacing:2px;text-transform:uppercase;color:${colors.dim}">${escape(text)}</h2>`;
}

export function renderButton({ label, url }: Link): string {
  return `<a href="${escape(url)}" style="${BUTTON_STYLE}">${escape(label)}</a>`;
}

export function renderPostButton(label: string): string {
  return `<form method="post"><button style="${BUTTON_STYLE}">${escape(label)}</button></form>`;
}

export function renderLink({ label, url }: Link): string {
  return `<p><a href="${escape(url)}" style="color:${colors.action};line-height:2">${escape(label)}</a></p>`;
}

export function renderLayout(title: string, htmlBlocks: string[]): string {
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><title>${escape(title)} · Jabstep</title></head>
<body style="margin:0;background:${colors.page};color:${colors.ink};font:16px sans-serif">
<main style="max-width:520px;margin:0 auto;padding:32px 24px;overflow-wrap:anywhere">
<p style="padding-bottom:16px;border-bottom:2px solid ${colors.action};font-weight:700;letter-spacing:8px">JABSTEP</p>
<h1 style="font-size:28px;font-style:italic">${escape(title)}</h1>
${htmlBlocks.join('\n')}
</main>
</body>
</html>`;
}
