import { type ReactElement, type ReactNode, useState } from 'react';
import type { TextInputProps } from 'react-native';

import { Box, Text } from '../ui';
import { BareInput } from './BareInput';
import { InputField, type InputFieldProps } from './Field';

/** The keyboard and capitalization for each kind of text. */
const INPUT_PRESETS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  money: { inputMode: 'decimal', selectTextOnFocus: true, placeholder: '0.00', style: { paddingLeft: 2 } },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  integer: { inputMode: 'numeric', selectTextOnFocus: true },
  multiline: { multiline: true },
  // One line of text that wraps, so that its ZIP code stays in sight.
  address: {
    autoCapitalize: 'words',
    autoCorrect: false,
    multiline: true,
    submitBehavior: 'blurAndSubmit',
    returnKeyType: 'done',
    style: { minHeight: 46 },
  },
} satisfies Record<string, TextInputProps>;

interface TextFieldProps
  extends
    InputFieldProps,
    Pick<
      TextInputProps,
      'placeholder' | 'autoFocus' | 'autoComplete' | 'returnKeyType' | 'onSubmitEditing' | 'readOnly'
    > {
  value: string;
  onChange(value: string): void;
  kind?: keyof typeof INPUT_PRESETS;
  /** A unit or a badge inside the right edge. */
  suffix?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  onConfirm,
  onChange,
  kind = 'text',
  suffix,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputField label={label} error={error} hint={hint} onConfirm={onConfirm} isFocused={isFocused}>
      {kind === 'money' && (
        <Text variant="input" pl="m" aria-hidden>
          $
        </Text>
      )}
      <BareInput
        aria-label={label}
        onChangeText={text => onChange(kind === 'address' ? joinAddressLines(text) : text)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...INPUT_PRESETS[kind]}
        {...inputProps}
      />
      {Boolean(suffix) && (
        <Box pr="m">
          {typeof suffix === 'string' ? (
            <Text variant="captionStrong" color="textSecondary">
              {suffix}
            </Text>
          ) : (
            suffix
          )}
        </Box>
      )}
    </InputField>
  );
}

function joinAddressLines(text: string): string {
  return text.replace(/^\s*\n|\n\s*$/g, '').replace(/,?\s*\n\s*/g, ', ');
}
