import { COLORS } from '@silkfold/core/theme/tokens';
import { escapeHtml } from '@silkfold/core/utils/escapeHtml';

import type { InboxMessage } from './createInbox';

const MAX_SHOWN_MESSAGE_COUNT = 50;

export function renderInboxPage(messages: readonly InboxMessage[]): string {
  const { light, dark } = COLORS;
  const items = messages.slice(0, MAX_SHOWN_MESSAGE_COUNT).map(renderMessage).join('');
  return `<!DOCTYPE html>
<html lang="en-GB">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Silkfold dev inbox</title>
<style>
  :root { color-scheme: light dark; }
  body {
    max-width: 560px; margin: 32px auto; padding: 0 16px; font: 15px/21px system-ui, sans-serif;
    background: light-dark(${light.background}, ${dark.background});
    color: light-dark(${light.text}, ${dark.text});
  }
  h1 { font: 32px/38px Georgia, serif; margin-bottom: 4px; }
  a { color: inherit; }
  details {
    margin: 12px 0; border-radius: 12px; overflow: hidden;
    background: light-dark(${light.surface}, ${dark.surface});
    border: 1px solid light-dark(${light.border}, ${dark.border});
  }
  summary { padding: 12px 16px; cursor: pointer; overflow-wrap: anywhere; }
  iframe { display: block; width: 100%; height: 560px; border: 0; }
</style>
<h1>Dev inbox</h1>
<p>Mail from the dev backend arrives here and goes no further.<br><a href="/">Check for new mail</a></p>
${items || '<p>Nothing yet. Choose Send code in the app or on the website.</p>'}
</html>`;
}

function renderMessage({ to, subject, html }: InboxMessage, index: number): string {
  return `<details ${index === 0 ? 'open' : ''}>
  <summary><strong>${escapeHtml(subject)}</strong> · ${escapeHtml(to)}</summary>
  <iframe sandbox loading="lazy" title="Message" srcdoc="${escapeHtml(html)}"></iframe>
</details>`;
}
