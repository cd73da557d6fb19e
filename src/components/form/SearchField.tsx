import type { ReactElement } from 'react';

import { Icon, IconButton, Row } from '../ui';
import { BareInput } from './BareInput';

interface SearchFieldProps {
  /** Says what can be searched for, and labels the field. */
  placeholder: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
  maxLength?: number;
}

export function SearchField({ onChange, ...inputProps }: SearchFieldProps): ReactElement {
  return (
    <Row gap="none" pl="m" borderRadius="input" borderWidth={1} borderColor="border" bg="surface">
      <Icon name="search" color="textSecondary" />
      <BareInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        onChangeText={onChange}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="search"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="cancel"
          label="Clear search"
          variant="plain"
          color="textSecondary"
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}
