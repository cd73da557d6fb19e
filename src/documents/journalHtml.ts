import { formatDate, formatTime } from '../domain/dates';
import {
  ACT_TYPE_LABELS,
  describeId,
  FIELD_FORMATS,
  formatEntryCount,
  formatEntryNumber,
} from '../domain/journal/entryFields';
import { buildHistory, describeAmendments, describeHistoryItem } from '../domain/journal/history';
import type { JournalItem } from '../domain/journal/journalItem';
import { sanitizeSignature, SIGNATURE_VIEW_BOX } from '../domain/journal/signature';
import { describeChainStatus, type Mismatch, MISMATCH_MESSAGES } from '../domain/journal/verification';
import { formatMoney } from '../domain/money';
import { type DateRange, formatRangeDates } from '../domain/reports/dateRange';
import { joinDetails } from '../domain/text';
import type { JournalPayload, Profile } from '../types/api';
import { html, type SafeHtml } from './html';
import { renderPage } from './page';

const STYLES = html`<style>
  .journal {
    table-layout: fixed;
    font-size: 10px;
  }
  td,
  th {
    padding: 4px 6px;
  }
  .journal tbody {
    break-inside: avoid;
  }
  .journal tbody tr:first-child td {
    padding-bottom: 0;
    border: 0;
  }
  .hash {
    font:
      8px/1.5 Menlo,
      'Roboto Mono',
      monospace;
  }
  .signature {
    display: block;
    width: 100%;
    max-width: 180px;
    fill: none;
    stroke: currentColor;
    stroke-width: 4;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
</style>`;

/** Returns one entry of the table that renderJournalHtml prints. */
export function renderJournalRow(
  { entry, chain, content, performedOn, performedTime }: JournalItem,
  mismatch: Mismatch | null,
): SafeHtml {
  const remarks = [FIELD_FORMATS.paperReference, FIELD_FORMATS.notes, FIELD_FORMATS.photos].flatMap(
    ({ label, format }) => (content && format(content) ? `${label}: ${format(content)}` : []),
  );
  return html`<tbody>
    <tr>
      <td><strong>${entry.seq ?? 'Pending'}</strong></td>
      <td>${formatDate(performedOn)}<br />${formatTime(performedTime)}</td>
      ${content ? renderContentCells(content) : html`<td colspan="4">This entry can’t be read.</td>`}
    </tr>
    <tr>
      <td></td>
      <td colspan="5">
        ${[...remarks, ...describeAmendments(chain)].map(line => html`<p class="multiline">${line}</p>`)}
        ${renderMismatch(mismatch)}
        <p class="hash muted">${chain.at(-1)?.hash}</p>
      </td>
    </tr>
  </tbody>`;
}

/** notes is the notice with the notary's own statements. */
export function renderJournalHtml(
  rows: SafeHtml[],
  range: DateRange,
  notes: string[],
  profile: Profile,
): string {
  const content = html`
    ${STYLES} ${renderNotes(notes)}
    <section>
      <h3>${formatEntryCount(rows.length)}</h3>
      <table class="journal">
        <thead>
          <tr>
            <th style="width: 8%">No.</th>
            <th style="width: 12%">Date</th>
            <th>Signer</th>
            <th style="width: 19%">ID</th>
            <th style="width: 29%">Document and place</th>
            <th style="width: 9%" class="number">Fee</th>
          </tr>
        </thead>
        ${rows}
      </table>
    </section>
  `;
  return renderPage(profile, 'Journal', formatRangeDates(range), content);
}

/** Returns one entry with its history. Nothing of any other entry is in it. */
export function renderEntryHtml(
  { entry, chain, content }: JournalItem,
  mismatch: Mismatch | null,
  notes: string[],
  profile: Profile,
): string {
  const fieldRows = Object.values(FIELD_FORMATS).map(({ label, format }) => {
    const value = content && format(content);
    return (
      Boolean(value) &&
      html`<tr>
        <th style="width: 25%">${label}</th>
        <td class="multiline">${value}</td>
      </tr>`
    );
  });
  const historyRows = buildHistory(chain).map(
    item =>
      html`<tr>
        <td>
          <p class="multiline">${describeHistoryItem(item)}</p>
          <p class="hash muted">${item.version.hash}</p>
        </td>
      </tr>`,
  );
  const page = html`
    ${STYLES} ${renderNotes(notes)}
    <section>
      <table>
        ${fieldRows}
      </table>
      ${renderSignature(content?.signature ?? null)}
    </section>
    <section>
      <h3>${joinDetails('History', describeChainStatus(mismatch))}</h3>
      ${renderMismatch(mismatch)}
      <table>
        ${historyRows}
      </table>
    </section>
  `;
  return renderPage(profile, 'Journal', formatEntryNumber(entry.seq), page);
}

function renderContentCells(content: JournalPayload): SafeHtml {
  return html`
    <td>
      <strong>${content.signerName}</strong>
      <p class="muted">${content.signerAddress}</p>
      ${renderSignature(content.signature)}
    </td>
    <td>${describeId(content)}</td>
    <td>
      ${joinDetails(content.docTitle, ACT_TYPE_LABELS[content.actType])}
      <p class="muted">${content.address}</p>
    </td>
    <td class="number">${formatMoney(content.feeCents)}</td>
  `;
}

function renderSignature(signature: string | null): SafeHtml | null {
  return signature === null
    ? null
    : html`<svg class="signature" viewBox="${SIGNATURE_VIEW_BOX}">
        <path d="${sanitizeSignature(signature)}" />
      </svg>`;
}

function renderMismatch(mismatch: Mismatch | null): SafeHtml | null {
  return mismatch && html`<p><strong>Mismatch. ${MISMATCH_MESSAGES[mismatch]}</strong></p>`;
}

function renderNotes(notes: string[]): SafeHtml {
  return html`<section class="panel">${notes.map(note => html`<p>${note}</p>`)}</section>`;
}
