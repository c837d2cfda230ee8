import { testLogins } from '../../logins';
import type { InboxMessage } from '../inbox';
import { html, type Html } from './html';
import { layout } from './layout';

const MESSAGES_SHOWN = 30;
const CLOCK_STEPS_MINUTES = { '+10 minutes': 10, '+1 hour': 60, '+1 day': 1440, '+1 week': 10_080 };

function logins(): Html {
  const rows = Object.values(testLogins).map(
    ({ email, name, about }) =>
      html`<li>
        <span><b class="copy">${email}</b> <small>${name}. ${about}.</small></span>
      </li>`,
  );
  return html`<h2>Test logins</h2>
    <p>Sign in with one of these, or with any other address or phone. The code arrives in the inbox.</p>
    <ul class="rows">
      ${rows}
    </ul>`;
}

function clock(now: Date): Html {
  const steps = Object.entries(CLOCK_STEPS_MINUTES).map(
    ([label, minutes]) => html`<button name="advanceMinutes" value="${String(minutes)}">${label}</button>`,
  );
  return html`<h2>Server clock</h2>
    <div class="bill">
      <b id="now">${now.toLocaleString('en-GB', { dateStyle: 'full', timeStyle: 'short' })}</b>
      <small>Moving it ends holds and runs whatever else falls due. It cannot be moved back.</small>
    </div>
    <form method="post" action="/clock" class="buttons">${steps}</form>`;
}

function message({ to, subject, text, code, receivedAt }: InboxMessage): Html {
  return html`<li>
    <div class="grow">
      <small>${receivedAt.toLocaleTimeString('en-GB')} · ${to}</small>
      <b>${subject ?? 'SMS'}</b>
      <small class="message">${text}</small>
    </div>
    ${code && html`<span class="figure copy">${code}</span>`}
  </li>`;
}

// Only what has changed is replaced, so that a code being selected stays selected.
const keepFresh = html`<script>
  setInterval(async () => {
    const response = await fetch('/').catch(() => undefined);
    if (!response?.ok) return;
    const latest = new DOMParser().parseFromString(await response.text(), 'text/html');
    for (const id of ['now', 'inbox']) {
      const [shown, fresh] = [document.getElementById(id), latest.getElementById(id)];
      if (!shown.isEqualNode(fresh)) shown.replaceWith(fresh);
    }
  }, 1000);
</script>`;

export function frontPage(now: Date, messages: InboxMessage[], appUrl: string | undefined): string {
  const rows = messages.slice(0, MESSAGES_SHOWN).map(message);
  return layout({
    language: 'en',
    title: 'Dev tools',
    width: 'wide',
    action: appUrl ? html`<a href="${appUrl}">Open the app</a>` : undefined,
    content: html`<div class="stack">${logins()} ${clock(now)}</div>
      <div class="stack">
        <h2>Inbox</h2>
        <ul class="rows" id="inbox">
          ${rows.length > 0 ? rows : html`<li>Nothing yet. Every e-mail and SMS that the server sends appears here.</li>`}
        </ul>
      </div>
      ${keepFresh}`,
  });
}
