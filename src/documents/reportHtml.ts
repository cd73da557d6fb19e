import { formatDate } from '../domain/dates';
import { formatRateDollars } from '../domain/mileage/rates';
import { formatMoney } from '../domain/money';
import { formatNumber } from '../domain/numbers';
import { formatRangeDates } from '../domain/reports/dateRange';
import { describeUnreadableEntries } from '../domain/reports/notarialFees';
import type { CompleteReport } from '../domain/reports/report';
import type { Profile } from '../types/api';
import { html, type SafeHtml } from './html';
import { renderPage } from './page';
import {
  buildCompanyTable,
  buildDeductionTable,
  buildExpenseTable,
  buildMileageTable,
  buildSummaryTable,
  buildTotalRow,
  type CellFormatter,
  type ReportTable,
  type TableBuilder,
} from './reportTables';

const STYLES = html`<style>
  section h2 {
    margin-bottom: 6px;
    font-size: 15px;
    break-after: avoid;
  }
  th,
  td {
    padding: 4px 8px;
  }
  td {
    min-width: 8em;
    font-size: 12px;
  }
  td.number {
    min-width: 0;
  }
  .total td {
    background: #e3f3e7;
    font-weight: 700;
  }
  .appendix {
    break-before: page;
  }
  .appendix td {
    font-size: 10px;
  }
</style>`;

/** Returns a page of totals, followed by the list of expenses and the mileage log. */
export function renderReportHtml(report: CompleteReport, profile: Profile): string {
  const warning = describeUnreadableEntries(report.notarialFees);
  const formatter: CellFormatter = {
    formatDate,
    formatMoney,
    formatNumber,
    formatRate: centsPerMile => `$${formatRateDollars(centsPerMile)}`,
    formatAddress: address => (address !== '' && address === profile.homeAddress ? 'Home' : address),
  };
  const renderTables = (...builders: TableBuilder[]): SafeHtml[] =>
    builders.map(buildTable => renderSection(buildTable(report, formatter)));
  const content = html`
    ${STYLES} ${warning && html`<section class="panel"><strong>${warning}</strong></section>`}
    ${renderTables(buildSummaryTable, buildDeductionTable, buildCompanyTable)}
    <div class="appendix">${renderTables(buildExpenseTable, buildMileageTable)}</div>
    <section class="muted">
      ${profile.homeAddress && html`<p>Home is ${profile.homeAddress}.</p>`}
      <p>Prepared from the notary’s own records. No tax is computed.</p>
    </section>
  `;
  return renderPage(profile, 'Business report', formatRangeDates(report.range), content);
}

function renderSection(table: ReportTable): SafeHtml {
  return html`<section>
    <h2>${table.title}</h2>
    ${table.rows.length > 0 ? renderTable(table) : html`<p class="muted">None in this period.</p>`}
  </section>`;
}

function renderTable(table: ReportTable): SafeHtml {
  const { textColumns, numberColumns, rows } = table;
  const totalRow = buildTotalRow(table);
  const renderCells = (cells: string[]): SafeHtml[] =>
    cells.map((cell, index) =>
      index < textColumns.length ? html`<td>${cell}</td>` : html`<td class="number">${cell}</td>`,
    );
  return html`<table>
    <thead>
      <tr>
        ${textColumns.map(title => html`<th>${title}</th>`)}
        ${numberColumns.map(title => html`<th class="number">${title}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        cells =>
          html`<tr>
            ${renderCells(cells)}
          </tr>`,
      )}
      ${
        totalRow &&
        html`<tr class="total">
          ${renderCells(totalRow)}
        </tr>`
      }
    </tbody>
  </table>`;
}
