import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Icon, IconButton, type IconName, Text, Touchable } from '../ui';
import { InputField, type InputFieldProps } from './Field';

export interface PickerFieldProps extends InputFieldProps {
  placeholder?: string;
  /** Makes the value optional: a button beside it clears it. */
  onClear?(): void;
}

interface Props extends PickerFieldProps {
  /** The chosen value as text, or null for none. */
  text: string | null;
  icon?: IconName;
  onPress(): void;
}

/** A field whose value is picked rather than typed. */
export function PickerField({
  text,
  placeholder = 'Choose',
  icon = 'expand-more',
  onPress,
  onClear,
  ...field
}: Props): ReactElement {
  const isClearable = onClear !== undefined && text !== null && !field.onConfirm;
  return (
    <InputField {...field}>
      <Touchable
        aria-label={`${field.label}: ${text ?? placeholder}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        flex={1}
        flexDirection="row"
        alignItems="center"
        minHeight={46}
        pl="m"
        pr={isClearable || field.onConfirm ? 'none' : 'm'}
      >
        <Text variant="input" color={text === null ? 'textSecondary' : 'text'} flex={1} numberOfLines={2}>
          {text ?? placeholder}
        </Text>
        {!isClearable && !field.onConfirm && <Icon name={icon} size={20} color="textSecondary" />}
      </Touchable>
      {isClearable && (
        <IconButton
          icon="close"
          label={`Clear ${field.label}`}
          variant="plain"
          color="textSecondary"
          onPress={onClear}
        />
      )}
    </InputField>
  );
}
