import { formatRupiah, type Language } from '@sesafar/rules';
import { channels, type SandboxCharge } from '../gateway/charges';
import { isPossible } from '../gateway/outcomes';
import { html, type Html } from './html';
import { layout } from './layout';
import { paymentWords, type PaymentWords } from './payment-words';

type OtherOutcome = keyof PaymentWords['outcomes'];
const COMMON: OtherOutcome[] = ['failure', 'timeout'];
const RARE: OtherOutcome[] = ['success_twice', 'success_silent', 'success_late', 'wrong_amount', 'resend'];

function bill(charge: SandboxCharge, language: Language): Html {
  const words = paymentWords[language];
  const deadline = new Date(charge.expiresAt).toLocaleString(`${language}-ID`, {
    dateStyle: 'medium',
    timeStyle: 'short',
    hourCycle: 'h23',
    timeZone: 'Asia/Jakarta',
  });
  return html`<div class="bill">
    <small>${words.total}</small>
    <p class="figure">${formatRupiah(charge.amountIdr)}</p>
    <p>${charge.description}</p>
    ${charge.state === 'open' && html`<small>${words.payBy(`${deadline} WIB`)}</small>`}
  </div>`;
}

function methods(words: PaymentWords): Html {
  const rows = channels.map((channel) => {
    const { name, about } = words.channels[channel];
    return html`<label>
      <input type="radio" name="method" value="${channel}" ${channel === 'card' && 'checked'} />
      <span><b>${name}</b> <small>${about}</small></span>
    </label>`;
  });
  return html`<fieldset>
    <legend>${words.method}</legend>
    <div class="rows">${rows}</div>
  </fieldset>`;
}

function choices(charge: SandboxCharge, words: PaymentWords): Html {
  const buttons = (outcomes: OtherOutcome[]): Html[] =>
    outcomes
      .filter((outcome) => isPossible(charge, outcome))
      .map((outcome) => html`<button name="outcome" value="${outcome}">${words.outcomes[outcome]}</button>`);
  const rare = buttons(RARE);
  const main =
    charge.state === 'open'
      ? html`${methods(words)}
          <button class="primary" name="outcome" value="success">${words.pay(formatRupiah(charge.amountIdr))}</button>
          <div class="buttons">${buttons(COMMON)}</div>`
      : html`<p class="note ${charge.state}" role="status">${words.ended[charge.state]}</p>`;
  return html`<form method="post" class="stack">
    ${main}
    <a class="button" href="${charge.returnUrl}">${words.back}</a>
    ${
      rare.length > 0 &&
      html`<details>
        <summary>${words.rareOutcomes}</summary>
        <div class="stack">${rare}</div>
      </details>`
    }
  </form>`;
}

export function paymentPage(charge: SandboxCharge | undefined, language: Language): string {
  const words = paymentWords[language];
  const other = language === 'id' ? 'en' : 'id';
  return layout({
    language,
    title: words.title,
    width: 'narrow',
    action: html`<a href="?lang=${other}" lang="${other}">${paymentWords[other].languageName}</a>`,
    content: charge
      ? html`<p class="note">${words.practice}</p>
          ${bill(charge, language)} ${choices(charge, words)}`
      : html`<p class="note failed">${words.unknown}</p>`,
  });
}
