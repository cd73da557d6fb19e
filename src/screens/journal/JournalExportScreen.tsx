import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useRef, useState } from 'react';

import { SkeletonList, useToast } from '../../components/common';
import { DateField } from '../../components/form';
import {
  Button,
  ChipGroup,
  Columns,
  IconTile,
  ListCard,
  ListRow,
  Screen,
  Text,
  toOptions,
} from '../../components/ui';
import { formatEntryCount } from '../../domain/journal/entryFields';
import {
  EXPORT_PERIOD_LABELS,
  type ExportPeriod,
  type ExportRange,
  getExportRange,
  listItemsInRange,
} from '../../domain/journal/exportRange';
import { useToday } from '../../hooks/useNow';
import { useAppDispatch } from '../../hooks/useStore';
import { shareJournalCsv, shareJournalPdf } from '../../store/actions/journalExport';
import { JournalNotice } from './JournalNotice';
import { useJournalItems } from './useJournalItems';

const SHARE_ACTIONS = { pdf: shareJournalPdf, csv: shareJournalCsv };

type ExportFormat = keyof typeof SHARE_ACTIONS;

export function JournalExportScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const today = useToday();
  const items = useJournalItems();
  const [selection, setSelection] = useState<ExportPeriod | ExportRange>('thisYear');
  const period = typeof selection === 'string' ? selection : null;
  const range = typeof selection === 'string' ? getExportRange(selection, items ?? [], today) : selection;
  const entryCount = listItemsInRange(items ?? [], range).length;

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
      <ChipGroup
        label="Period"
        options={toOptions(EXPORT_PERIOD_LABELS)}
        value={period}
        onChange={setSelection}
        isScrollable
      />
      <Columns>
        <DateField
          label="From"
          value={range.startDate}
          onChange={startDate => setSelection({ ...range, startDate })}
        />
        <DateField
          label="To"
          value={range.endDate}
          error={range.endDate < range.startDate ? 'This is before the first day' : undefined}
          onChange={endDate => setSelection({ ...range, endDate })}
        />
      </Columns>
      {items ? (
        <ListCard>
          <ListRow
            title={entryCount > 0 ? formatEntryCount(entryCount) : 'No entries on these dates'}
            subtitle={
              entryCount > 0
                ? 'With their amendments and the requirements notice'
                : 'Pick other dates to export'
            }
            leading={<IconTile name="menu-book" tone={entryCount > 0 ? 'purple' : 'neutral'} />}
          />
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
