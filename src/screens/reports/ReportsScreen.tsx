import { type ReactElement, useDeferredValue, useState } from 'react';

import { EmptyState, SkeletonList, SyncBanner, SyncRefreshControl } from '../../components/common';
import { Screen } from '../../components/ui';
import { type DateRange, describeRange, getPeriod } from '../../domain/reports/dateRange';
import { isReportEmpty } from '../../domain/reports/report';
import { useToday } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectReport } from '../../store/selectors/reports';
import { RangePicker } from './RangePicker';
import { ReportFigures } from './ReportFigures';
import { ShareReportButton } from './ShareReportButton';

export function ReportsScreen(): ReactElement {
  const today = useToday();
  const [range, setRange] = useState(() => getPeriod('year', today));
  // A busy year takes longer than a frame to compute, so the screen and a tapped chip are drawn first.
  const deferredRange = useDeferredValue<DateRange | null>(range, null);
  return (
    <Screen
      title="Reports"
      footer={<ShareReportButton range={range} />}
      refreshControl={<SyncRefreshControl />}
    >
      <SyncBanner />
      <RangePicker today={today} range={range} onChange={setRange} />
      {deferredRange ? (
        <ReportContent range={deferredRange} />
      ) : (
        <SkeletonList label="Adding up your records" />
      )}
    </Screen>
  );
}

function ReportContent({ range }: { range: DateRange }): ReactElement {
  const report = useAppSelector(state => selectReport(state, range));
  return isReportEmpty(report) ? (
    <EmptyState
      icon="bar-chart"
      title="Nothing to report"
      message={`No signings, payments, trips or expenses in ${describeRange(range)}. Pick another period, or come back after your next signing.`}
    />
  ) : (
    <ReportFigures report={report} />
  );
}
