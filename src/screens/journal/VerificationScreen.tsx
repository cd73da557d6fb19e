import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { describeError, EmptyState, SuccessHeader } from '../../components/common';
import {
  Banner,
  Box,
  Button,
  GroupedList,
  IconTile,
  ListCard,
  ListRow,
  Screen,
  SegmentBar,
  Text,
} from '../../components/ui';
import { formatEntryCount } from '../../domain/journal/entryFields';
import type { NumberRange } from '../../domain/journal/verification';
import { formatNumber } from '../../domain/numbers';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  type EntryMismatch,
  type JournalVerification,
  type VerificationProgress,
  verifyJournal,
} from '../../store/actions/journalVerification';
import { selectJournalItem } from '../../store/selectors/journal';
import { EntryRow } from './EntryRow';

const PHASE_TITLES = { fetching: 'Fetching the cloud copy', checking: 'Checking each entry' };

export function VerificationScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const isLoaded = useAppSelector(state => state.sync.isJournalLoaded);
  const [progress, setProgress] = useState<VerificationProgress | null>(null);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['journalVerification'],
    queryFn: ({ signal }) => dispatch(verifyJournal(signal, setProgress)).finally(() => setProgress(null)),
    enabled: isLoaded,
    staleTime: Infinity,
  });

  function renderContent(): ReactElement {
    if (error && !isFetching) {
      return (
        <EmptyState
          icon="error"
          tone="danger"
          title="The check didn’t finish"
          message={describeError(error)}
        />
      );
    }
    return data && !isFetching ? <VerificationResult {...data} /> : <ProgressView progress={progress} />;
  }

  return (
    <Screen
      title="Verify the journal"
      isScrollable={false}
      footer={
        isLoaded &&
        !isFetching && <Button label="Check again" icon="refresh" variant="secondary" onPress={refetch} />
      }
    >
      {renderContent()}
    </Screen>
  );
}

function ProgressView({ progress }: { progress: VerificationProgress | null }): ReactElement {
  const { phase = 'fetching', processedCount = 0, entryCount = 0 } = progress ?? {};
  return (
    <EmptyState
      icon="shield"
      title={PHASE_TITLES[phase]}
      message={
        progress ? `${formatNumber(processedCount)} of ${formatEntryCount(entryCount)}` : 'Getting started…'
      }
    >
      <Box
        accessible
        role="progressbar"
        aria-label={PHASE_TITLES[phase]}
        aria-valuemin={0}
        aria-valuemax={entryCount}
        aria-valuenow={processedCount}
        alignSelf="stretch"
        px="l"
      >
        <SegmentBar
          segments={[
            { value: processedCount, color: 'primary' },
            { value: entryCount - processedCount, color: 'surfaceMuted' },
          ]}
        />
      </Box>
    </EmptyState>
  );
}

function VerificationResult({
  entryCount,
  mismatches,
  missingNumbers,
  isServerCompared,
}: JournalVerification): ReactElement {
  const isIntact = mismatches.length + missingNumbers.length === 0;
  const header = (
    <>
      {isIntact ? (
        <SuccessHeader title="Chain verified" subtitle={`${formatEntryCount(entryCount)} checked`} />
      ) : (
        <Banner
          tone="danger"
          icon="gpp-bad"
          title="Your journal may have been tampered with"
          message="Stay signed in and export the journal, so that you keep the copy on this phone."
        />
      )}
      {!isServerCompared && (
        <Banner
          tone="neutral"
          icon="cloud-off"
          title="Checked on this phone only"
          message="Check again online to compare it with the cloud copy."
        />
      )}
      {isIntact && (
        <>
          <ListCard>
            <PassedCheckRow title="Every entry’s history is unbroken" />
            <PassedCheckRow title="No entry number is missing" />
            {isServerCompared && <PassedCheckRow title="The cloud copy matches this phone’s" />}
          </ListCard>
          <Text variant="caption" textAlign="center">
            Photos are checked when you open their entry. This check says nothing about your state’s rules.
          </Text>
        </>
      )}
    </>
  );
  return (
    <GroupedList<EntryMismatch | NumberRange>
      header={header}
      groups={[
        { key: 'numbers', title: 'Missing numbers', items: missingNumbers },
        {
          key: 'mismatches',
          title: `Mismatch in ${formatNumber(mismatches.length)} of ${formatEntryCount(entryCount)}`,
          items: mismatches,
        },
      ]}
      getKey={item => ('entryId' in item ? item.entryId : String(item.first))}
      renderItem={item => ('entryId' in item ? <MismatchRow {...item} /> : <MissingNumbersRow {...item} />)}
    />
  );
}

function PassedCheckRow({ title }: { title: string }): ReactElement {
  return <ListRow title={title} leading={<IconTile name="check" tone="primary" />} />;
}

function MismatchRow({ entryId, mismatch }: EntryMismatch): ReactElement | null {
  const item = useAppSelector(state => selectJournalItem(state, entryId));
  return item ? <EntryRow item={item} mismatch={mismatch} /> : null;
}

function MissingNumbersRow({ first, last }: NumberRange): ReactElement {
  return (
    <ListRow
      title={first === last ? `Entry ${first} is missing` : `Entries ${first} to ${last} are missing`}
      leading={<IconTile name="playlist-remove" tone="danger" />}
    />
  );
}
