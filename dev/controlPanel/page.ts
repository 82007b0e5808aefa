import type {ReceivedMail} from '../mailInbox';
import type {TerminalSimulator} from '../terminal/simulator';
import {OUTCOME_CHOICES} from './outcomeChoices';

const STYLE_SHEET = `
  body { max-width: 820px; margin: auto; padding: 16px; background: #0f172a; color: #f1f5f9; font: 15px/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
  section { margin-bottom: 12px; padding: 4px 20px 20px; border-radius: 20px; background: #1e293b }
  article { border-top: 1px solid #334155 }
  p { color: #94a3b8 }
  a, code { color: #a5b4fc }
  pre { white-space: pre-wrap }
  form { display: flex; flex-wrap: wrap; gap: 8px }
  button { min-height: 44px; padding: 0 16px; border: 0; border-radius: 16px; background: #334155; color: #fff; font: inherit; font-weight: 600; cursor: pointer }
  button[aria-pressed=true] { background: #5b5eef }`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function renderOutcomeButtons({queuedOutcomes}: TerminalSimulator): string {
  return OUTCOME_CHOICES.map(
    ({label, outcome}, index) =>
      `<button formaction="/outcomes/${index}" aria-pressed="${outcome === queuedOutcomes[0]}">${label}</button>`,
  ).join('');
}

function renderMail(mail: ReceivedMail, mailIndex: number): string {
  const attachmentLinks = mail.attachments.map(
    ({fileName}, index) =>
      `<p><a href="/mail/${mailIndex}/attachments/${index}">${escapeHtml(fileName)}</a></p>`,
  );
  return `<article>
    <h3>${escapeHtml(mail.subject)}</h3>
    <p>To ${escapeHtml(mail.recipients.join(', '))}</p>
    <pre>${escapeHtml(mail.text)}</pre>
    ${attachmentLinks.join('')}
  </article>`;
}

export function renderPage(
  simulator: TerminalSimulator,
  messages: readonly ReceivedMail[],
  storefrontMessage: string,
): string {
  const {endpointUrl, apiKey} = simulator.credentials;
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Dueback control panel</title>
<style>${STYLE_SHEET}</style>
<h1>Dueback control panel</h1>
<section>
  <h2>Card reader</h2>
  <p>Choose the outcome of the next payment or refund. After it, the reader approves again.</p>
  <form method="post">${renderOutcomeButtons(simulator)}</form>
  <p>To connect another business, enter the address <code>${endpointUrl}</code>, the API key <code>${apiKey}</code>, and any merchant account ID and reader ID.</p>
</section>
<section>
  <h2>Storefront</h2>
  <p role="status">${escapeHtml(storefrontMessage) || 'Posts a paid order to the sample business.'}</p>
  <form method="post" action="/online-orders"><button>Post an online order</button></form>
</section>
<section>
  <h2>Inbox</h2>
  <p><a href="/">Refresh</a></p>
  ${messages.map(renderMail).reverse().join('') || 'No mail yet.'}
</section>`;
}
