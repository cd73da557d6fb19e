import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { useToast } from '../../components/common';
import { ActionSheet, Button } from '../../components/ui';
import { type DateRange, describeRange } from '../../domain/reports/dateRange';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { type ReportFormat, shareReport } from '../../store/actions/reports';

export function ShareReportButton({ range }: { range: DateRange }): ReactElement {
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const isJournalLoaded = useAppSelector(state => state.sync.isJournalLoaded);
  const [isChoosingFormat, setIsChoosingFormat] = useState(false);
  const sharing = useMutation({
    mutationFn: (format: ReportFormat) => dispatch(shareReport(range, format)),
    onError: showError,
  });
  return (
    <>
      <Button
        label="Share with my accountant"
        icon="ios-share"
        isBusy={sharing.isPending || !isJournalLoaded}
        onPress={() => setIsChoosingFormat(true)}
      />
      {isChoosingFormat && (
        <ActionSheet
          title={`Share ${describeRange(range)}`}
          onClose={() => setIsChoosingFormat(false)}
          actions={[
            {
              label: 'PDF',
              detail: 'Totals, expenses and the mileage log',
              icon: 'picture-as-pdf',
              tone: 'danger',
              onPress: () => sharing.mutate('pdf'),
            },
            {
              label: 'CSV',
              detail: 'Every row, for a spreadsheet',
              icon: 'table-chart',
              tone: 'primary',
              onPress: () => sharing.mutate('csv'),
            },
          ]}
        />
      )}
    </>
  );
}
