import type { ReactElement } from 'react';

import type { FieldBinding } from '../../components/form';
import { ChipGroup } from '../../components/ui';

interface SuggestionChipsProps {
  suggestions: readonly string[];
  field: FieldBinding<string>;
}

/** Pills that fill the text field above them, shown while it is empty. */
export function SuggestionChips({ suggestions, field }: SuggestionChipsProps): ReactElement | null {
  if (field.value !== '' || suggestions.length === 0) {
    return null;
  }
  const options = suggestions.map(text => ({ value: text, label: text }));
  return (
    <ChipGroup label="Suggestions" options={options} value={null} onChange={field.onChange} isScrollable />
  );
}
