import type { ReactElement } from 'react';

import { useConfirm } from '../../components/common';
import { SlideToConfirm } from '../../components/ui';
import { type EntryFields, formatEntryCount } from '../../domain/journal/entryFields';
import { listRecordingWarnings } from '../../domain/journal/warnings';
import { useAppSelector } from '../../hooks/useStore';
import { selectHomeStateRequirements } from '../../store/selectors/journalRequirements';

interface RecordSliderProps {
  /** Empty while the form is invalid. onSubmit then runs without a question, and shows the errors. */
  entries: readonly EntryFields[];
  onSubmit(): void;
}

/** A slide records at once unless there is something to warn of. A tap always asks first. */
export function RecordSlider({ entries, onSubmit }: RecordSliderProps): ReactElement {
  const confirm = useConfirm();
  const requirements = useAppSelector(selectHomeStateRequirements);
  const subject = entries.length > 1 ? formatEntryCount(entries.length) : 'entry';

  async function confirmAndSubmit(isTap: boolean): Promise<void> {
    const warnings = listRecordingWarnings(entries, requirements);
    const needsConfirmation = warnings.length > 0 || (isTap && entries.length > 0);
    const question = {
      title: warnings.length > 0 ? 'Record anyway?' : 'Ready to record?',
      message: [...warnings, 'A recorded entry can be amended, but never edited or deleted.'].join('\n\n'),
      confirmLabel: `Record ${subject}`,
      cancelLabel: 'Go back',
    };
    if (!needsConfirmation || (await confirm(question))) {
      onSubmit();
    }
  }

  return (
    <SlideToConfirm
      label={`Slide to record ${subject}`}
      onConfirm={() => confirmAndSubmit(false)}
      onPress={() => confirmAndSubmit(true)}
    />
  );
}
