import { renderReportCsv } from '../../documents/reportCsv';
import { renderReportHtml } from '../../documents/reportHtml';
import type { DateRange } from '../../domain/reports/dateRange';
import { isReportComplete } from '../../domain/reports/report';
import { UserError } from '../../domain/UserError';
import { selectProfile } from '../selectors/profile';
import { selectReport } from '../selectors/reports';
import type { AppThunk } from '../store';
import { shareAsCsv, shareAsPdf } from './sharing';

export type ReportFormat = 'pdf' | 'csv';

export function shareReport(range: DateRange, format: ReportFormat): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const report = selectReport(getState(), range);
    if (!isReportComplete(report)) {
      throw new UserError('Your journal is still loading. Try again in a moment.');
    }
    const profile = selectProfile(getState());
    const fileName = `Report-${range.startDate}-to-${range.endDate}.${format}`;
    await dispatch(
      format === 'pdf'
        ? shareAsPdf(renderReportHtml(report, profile), fileName)
        : shareAsCsv(renderReportCsv(report, profile), fileName),
    );
  };
}
