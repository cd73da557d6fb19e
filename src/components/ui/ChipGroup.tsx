import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { listKeys } from '../../domain/collections';
import { TOUCH_TARGET_SIZE } from '../../theme/theme';
import { Box } from './Box';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

/** Turns a record of labels into options, in its order or in the order of values. */
export function toOptions<Value extends string>(
  labels: Record<Value, string>,
  values = listKeys(labels),
): Option<Value>[] {
  return values.map(value => ({ value, label: labels[value] }));
}

/** A pill. It is a radio button when isSelected is given, and a plain button otherwise. */
export function Chip({
  label,
  isSelected,
  onPress,
}: {
  label: string;
  isSelected?: boolean;
  onPress(): void;
}): ReactElement {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      minHeight={TOUCH_TARGET_SIZE}
      justifyContent="center"
    >
      <Box
        minHeight={36}
        minWidth={TOUCH_TARGET_SIZE}
        px="m"
        justifyContent="center"
        borderRadius="round"
        bg={isSelected ? 'primary' : 'surfaceMuted'}
      >
        <Text variant="captionStrong" color={isSelected ? 'onPrimary' : 'text'} textAlign="center" px="xxs">
          {label}
        </Text>
      </Box>
    </Touchable>
  );
}

export interface ChipGroupProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null;
  onChange(value: NoInfer<Value>): void;
  /** Keeps the chips on one line that scrolls under the screen margins, instead of wrapping. */
  isScrollable?: boolean;
}

/** Pills of which one is selected. label is for screen readers; ChipField also shows it. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isScrollable,
}: ChipGroupProps<Value>): ReactElement {
  const chips = (
    <Box
      role="radiogroup"
      aria-label={label}
      flexDirection="row"
      flexWrap={isScrollable ? 'nowrap' : 'wrap'}
      columnGap="s"
      px={isScrollable ? 'l' : 'none'}
    >
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Box>
  );
  if (!isScrollable) {
    return chips;
  }
  return (
    <Box mx="bleed">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        {chips}
      </ScrollView>
    </Box>
  );
}
