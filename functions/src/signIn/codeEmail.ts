import { BRAND_TAGLINE } from '@silkfold/core/theme/brandMark';
import { COLORS } from '@silkfold/core/theme/tokens';

import { CODE_LIFETIME_MS } from './limits';
import type { EmailContent } from './mailer';
import { MINUTE_MS } from '../durations';

const HEADING = 'Your sign-in code';
const INSTRUCTION = `Enter it in Silkfold within ${CODE_LIFETIME_MS / MINUTE_MS} minutes.`;
const SAFETY_NOTE =
  'It works once, and is for you alone. If you didn’t ask for a code, you can safely ignore this email.';

// Mail clients load neither web fonts nor SVG, and a remote image would reveal when it is read.
const SERIF_FONTS = "Georgia, 'Times New Roman', serif";
const SANS_FONTS = "-apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

export function createCodeEmail(code: string): EmailContent {
  return {
    subject: `${code} is your Silkfold code`,
    text: [`${HEADING} is ${code}`, INSTRUCTION, SAFETY_NOTE, `Silkfold\n${BRAND_TAGLINE}\n`].join(
      '\n\n',
    ),
    html: renderHtml(code),
  };
}

/** Uses tables and inline styles, which all mail clients render; the style sheet only adds dark mode. */
function renderHtml(code: string): string {
  const { light, dark } = COLORS;
  return `<!DOCTYPE html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="format-detection" content="telephone=no">
<title>${HEADING}</title>
<style>
@media (prefers-color-scheme: dark) {
  .page { background: ${dark.background} !important; }
  .card { background: ${dark.surface} !important; border-color: ${dark.primary} !important; }
  .content { border-color: ${dark.border} !important; }
  .code { background: ${dark.muted} !important; }
  .text { color: ${dark.text} !important; }
  .secondary { color: ${dark.textSecondary} !important; }
  .brand { color: ${dark.primary} !important; }
}
</style>
</head>
<body class="page" style="margin:0;background:${light.background}">
<table class="page" role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background:${light.background}">
<tr><td align="center" style="padding:40px 16px">
  <p class="brand" style="margin:0 0 24px;font:30px/36px ${SERIF_FONTS};color:${light.primary}">Silkfold</p>
  <table class="card" role="presentation" width="100%" cellpadding="0" cellspacing="8" style="max-width:420px;background:${light.surface};border:2px solid ${light.primary};border-radius:6px">
  <tr><td class="content" align="center" style="padding:40px 20px;border:1px solid ${light.border}">
    <h1 class="text" style="margin:0 0 20px;font:24px/30px ${SERIF_FONTS};color:${light.text}">${HEADING}</h1>
    <p class="code text" style="display:inline-block;margin:0 0 20px;padding:16px 16px 16px 24px;border-radius:12px;background:${light.muted};font:600 34px/40px ${SANS_FONTS};letter-spacing:8px;color:${light.text}">${code}</p>
    <p class="text" style="margin:0 0 24px;font:15px/22px ${SANS_FONTS};color:${light.text}">${INSTRUCTION}</p>
    <p class="secondary" style="margin:0;font:13px/19px ${SANS_FONTS};color:${light.textSecondary}">${SAFETY_NOTE}</p>
  </td></tr>
  </table>
  <p class="secondary" style="margin:24px 0 0;font:italic 16px/22px ${SERIF_FONTS};color:${light.textSecondary}">${BRAND_TAGLINE}</p>
</td></tr>
</table>
</body>
</html>`;
}
