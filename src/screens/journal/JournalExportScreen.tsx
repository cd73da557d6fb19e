import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useRef, useState } from 'react';

import { SkeletonList, useToast } from '../../components/common';
import { Button, Columns, IconTile, ListCard, ListRow, Screen, Text } from '../../components/ui';
import { formatEntryCount } from '../../domain/journal/entryFields';
import { listItemsInRange } from '../../domain/journal/journalDays';
import { formatRangeDates, getPeriod } from '../../domain/reports/dateRange';
import { useToday } from '../../hooks/useNow';
import { useAppDispatch } from '../../hooks/useStore';
import { shareJournalCsv, shareJournalPdf } from '../../store/actions/journalExport';
import { RangePicker } from '../reports/RangePicker';
import { JournalNotice } from './JournalNotice';
import { useJournalDays } from './useJournalDays';

const SHARE_ACTIONS = { pdf: shareJournalPdf, csv: shareJournalCsv };

type ExportFormat = keyof typeof SHARE_ACTIONS;

export function JournalExportScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const today = useToday();
  const days = useJournalDays();
  const [range, setRange] = useState(getPeriod('year', today));
  const wholeRange = { startDate: days?.at(-1)?.date ?? today, endDate: days?.[0]?.date ?? today };
  const entryCount = listItemsInRange(days ?? [], range).length;

  // Leaving the screen cancels a long export, so that no share sheet opens over another screen.
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);
  const sharing = useMutation({
    mutationFn(format: ExportFormat) {
      abortControllerRef.current = new AbortController();
      return dispatch(SHARE_ACTIONS[format](range, abortControllerRef.current.signal));
    },
  });

  function renderShareButton(format: ExportFormat): ReactElement {
    return (
      <Button
        label={`Share ${format.toUpperCase()}`}
        variant={format === 'pdf' ? 'primary' : 'secondary'}
        isBusy={sharing.isPending && sharing.variables === format}
        isDisabled={entryCount === 0 || (sharing.isPending && sharing.variables !== format)}
        onPress={() => sharing.mutate(format, { onError: showError })}
      />
    );
  }

  return (
    <Screen
      title="Export the journal"
      footer={
        <Columns>
          {renderShareButton('csv')}
          {renderShareButton('pdf')}
        </Columns>
      }
    >
      <JournalNotice />
      <RangePicker today={today} range={range} onChange={setRange} />
      {days ? (
        <ListCard>
          <ListRow
            title={entryCount > 0 ? formatEntryCount(entryCount) : 'No entries on these dates'}
            subtitle={formatRangeDates(range)}
            leading={<IconTile name="menu-book" tone={entryCount > 0 ? 'purple' : 'neutral'} />}
          />
          {(wholeRange.startDate < range.startDate || wholeRange.endDate > range.endDate) && (
            <Button
              label="Select the whole journal"
              variant="plain"
              size="small"
              onPress={() => setRange(wholeRange)}
            />
          )}
        </ListCard>
      ) : (
        <SkeletonList label="Loading your journal" rowCount={1} />
      )}
      <Text variant="caption">
        An export holds every signer’s details for these dates. If someone asks for one entry, open that entry
        and share it alone.
      </Text>
    </Screen>
  );
}
