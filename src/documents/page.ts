import type { Profile } from '../types/api';
import { html, type SafeHtml } from './html';

// Paper is always light, so these colours do not follow the app's theme.
const STYLES = html`<style>
  @page {
    size: letter;
    margin: 0.7in;
  }
  * {
    box-sizing: border-box;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    margin: 0;
    background: #fff;
    color: #16223d;
    font:
      13px/1.5 -apple-system,
      'Helvetica Neue',
      Roboto,
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
  }
  h1,
  h2,
  h3,
  p {
    margin: 0;
  }
  h1 {
    font-size: 26px;
    line-height: 1.2;
    color: #233a68;
  }
  h2 {
    font-size: 18px;
  }
  h3,
  th {
    font-size: 10px;
    letter-spacing: 0.08em;
    text-transform: uppercase;
    color: #566b5e;
  }
  header,
  .columns {
    display: flex;
    justify-content: space-between;
    gap: 24px;
  }
  header {
    padding-bottom: 20px;
    border-bottom: 3px solid #1b7a33;
  }
  section {
    margin-top: 24px;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  tr,
  .panel,
  .totals {
    break-inside: avoid;
  }
  th,
  td {
    padding: 8px;
    text-align: left;
    vertical-align: top;
    border-bottom: 1px solid #e2e9e4;
  }
  th {
    background: #f6f8f6;
    white-space: nowrap;
  }
  .number {
    text-align: right;
    white-space: nowrap;
    font-variant-numeric: tabular-nums;
  }
  .nowrap {
    white-space: nowrap;
  }
  .muted {
    color: #566b5e;
  }
  .multiline {
    white-space: pre-line;
  }
  .panel {
    padding: 14px 16px;
    border-radius: 8px;
    background: #f6f8f6;
  }
  .totals {
    max-width: 280px;
    margin: 12px 0 0 auto;
  }
  .totals td {
    padding: 4px 8px;
    border: 0;
  }
  .totals tr:last-child td {
    padding: 10px 8px;
    background: #e3f3e7;
    font-size: 15px;
    font-weight: 700;
  }
  @media screen {
    body {
      padding: 20px;
    }
  }
  @media screen and (max-width: 520px) {
    body {
      font-size: 11px;
    }
    h1 {
      font-size: 20px;
    }
    h2 {
      font-size: 15px;
    }
    th,
    td {
      padding: 6px 4px;
    }
    .nowrap {
      width: 48px;
      white-space: normal;
    }
  }
</style>`;

/** Returns a printable document under the agent's letterhead. */
export function renderPage(profile: Profile, title: string, subtitle: string, content: SafeHtml): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} ${subtitle}</title>
        ${STYLES}
      </head>
      <body>
        <header>
          <div>
            <h2>${profile.businessName || profile.displayName}</h2>
            <p class="muted">
              ${profile.businessName ? `${profile.displayName}, Notary Public` : 'Notary Public'}
            </p>
            <p class="muted multiline">${profile.businessAddress}</p>
            <p class="muted">${profile.businessPhone}</p>
            <p class="muted">${profile.authSubject}</p>
          </div>
          <div class="number">
            <h1>${title}</h1>
            <p><strong>${subtitle}</strong></p>
          </div>
        </header>
        ${content}
      </body>
    </html>`.markup;
}

/** Returns a label and an amount, for a table with the class "totals". */
export function renderTotalRow(label: string, amount: string): SafeHtml {
  return html`<tr>
    <td>${label}</td>
    <td class="number">${amount}</td>
  </tr>`;
}
