import type { ReactElement } from 'react';

import type { FieldBinding } from '../../components/form';
import { Amount, IconButton, ListRow, Row } from '../../components/ui';
import { MAX_ACT_COUNT, suggestActs } from '../../domain/checkIn/actsSuggestion';
import type { CheckInContext } from '../../domain/checkIn/checkInContext';

export function ActCountRow({
  context: { summary, usualActCount, journalSignerNames },
  value,
  onChange,
}: FieldBinding<number | null> & { context: CheckInContext }): ReactElement {
  const suggestion = suggestActs(summary.order, usualActCount, journalSignerNames.length);
  const actCount = value ?? suggestion.actCount;
  const stepper = (
    <Row gap="xxs">
      <IconButton
        icon="remove"
        label="One act fewer"
        variant="muted"
        isDisabled={actCount === 0}
        onPress={() => onChange(actCount - 1)}
      />
      <Amount variant="figure" minWidth={32} textAlign="center" aria-live="polite">
        {actCount}
      </Amount>
      <IconButton
        icon="add"
        label="One act more"
        variant="muted"
        isDisabled={actCount === MAX_ACT_COUNT}
        onPress={() => onChange(actCount + 1)}
      />
    </Row>
  );
  return (
    <ListRow
      title={journalSignerNames.length > 0 ? 'More acts' : 'Notarial acts'}
      subtitle={suggestion.source}
      action={stepper}
    />
  );
}
