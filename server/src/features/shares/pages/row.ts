import { type Html, html } from '../../../html';

type Row = { badge: Html; title: string; detail: string; time?: string; notes?: string };

/** A list item laid out like a row of the app's plan. `time` is already formatted. */
export function renderRow({ badge, title, detail, time, notes }: Row): Html {
  return html`<li class="row">
    ${time ? renderTime(time) : ''}${badge}
    <div>
      <h3>${title}</h3>
      <p class="detail">${detail}</p>
      ${notes ? html`<p class="note">${notes}</p>` : ''}
    </div>
  </li>`;
}

function renderTime(time: string): Html {
  const [digits = '', period = ''] = time.split(/\s/);
  return html`<time>${digits}<small>${period}</small></time>`;
}
