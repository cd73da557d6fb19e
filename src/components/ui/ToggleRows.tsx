import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';

import { Box } from './Box';
import { Icon } from './Icon';
import { ROW_LAYOUT, RowContent, type RowContentProps } from './ListRow';
import { Touchable } from './Touchable';

interface ToggleRowProps extends RowContentProps {
  value: boolean;
  onChange(value: boolean): void;
}

export function CheckRow({ value, onChange, ...content }: ToggleRowProps): ReactElement {
  const checkMark = (
    <Icon
      name={value ? 'check-circle' : 'radio-button-unchecked'}
      size={28}
      color={value ? 'primary' : 'textSecondary'}
    />
  );
  return (
    <Touchable {...ROW_LAYOUT} role="checkbox" aria-checked={value} onPress={() => onChange(!value)}>
      <RowContent {...content} leading={checkMark} />
    </Touchable>
  );
}

export function SwitchRow({ value, onChange, ...content }: ToggleRowProps): ReactElement {
  return (
    <Box {...ROW_LAYOUT}>
      <RowContent
        {...content}
        trailing={<Switch aria-label={content.title} value={value} onValueChange={onChange} />}
      />
    </Box>
  );
}
