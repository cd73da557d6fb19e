import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { BareInput, type FieldBinding, FieldError } from '../../components/form';
import { Box, ListRow, Row, Text } from '../../components/ui';
import { FONTS } from '../../theme/theme';

const INPUT_WIDTH = 100;

interface MilesRowProps extends FieldBinding<string> {
  label: string;
  /** Where the suggested miles came from. */
  source: string;
}

export function MilesRow({ label, source, value, onChange, error }: MilesRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? 'primary' : 'border';
  const input = (
    <Row
      width={INPUT_WIDTH * fontScale}
      gap="none"
      pr="m"
      borderRadius="input"
      borderWidth={1}
      borderColor={error ? 'danger' : validBorderColor}
    >
      <BareInput
        aria-label={label}
        inputMode="decimal"
        selectTextOnFocus
        placeholder="0"
        style={styles.input}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      <Text variant="captionStrong" color="textSecondary">
        mi
      </Text>
    </Row>
  );
  return (
    <Box pb={error ? 'm' : 'none'}>
      <ListRow title={label} subtitle={source} action={input} />
      <FieldError message={error} />
    </Box>
  );
}

const styles = StyleSheet.create({
  input: { paddingRight: 6, textAlign: 'right', fontFamily: FONTS.extraBold },
});
