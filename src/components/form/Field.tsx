import { type ReactElement, type ReactNode, useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { Box, IconButton, RevealViewContext, Row, Text } from '../ui';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
}

export interface InputFieldProps extends FieldProps {
  /** When set, the field is highlighted as filled in by the app, and shows a button that confirms it. */
  onConfirm?(): void;
}

/** A label above a control, with its error or hint below. */
export function Field({ label, error, hint, children }: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Box gap="xs">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {!error && Boolean(hint) && <Text variant="caption">{hint}</Text>}
    </Box>
  );
}

/** An error that scrolls into view when it appears. */
export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  const revealView = useContext(RevealViewContext);
  const viewRef = useRef<View>(null);
  const hasError = Boolean(message);
  useEffect(() => {
    if (hasError && viewRef.current) {
      revealView(viewRef.current);
    }
  }, [hasError, revealView]);
  return hasError ? (
    <View ref={viewRef} collapsable={false}>
      <Text role="alert" variant="captionStrong" color="danger">
        {message}
      </Text>
    </View>
  ) : null;
}

/** A Field whose control sits in a bordered box. */
export function InputField({
  isFocused,
  onConfirm,
  children,
  ...field
}: InputFieldProps & { isFocused?: boolean; children: ReactNode }): ReactElement {
  return (
    <Field {...field}>
      <Row
        gap="none"
        minHeight={48}
        borderRadius="input"
        borderWidth={1}
        borderColor={getBorderColor(Boolean(field.error), Boolean(isFocused), Boolean(onConfirm))}
        bg={onConfirm ? 'warningTint' : 'surface'}
      >
        {children}
        {onConfirm && (
          <IconButton
            icon="check-circle-outline"
            label={`Confirm ${field.label}`}
            variant="plain"
            color="warning"
            onPress={onConfirm}
          />
        )}
      </Row>
    </Field>
  );
}

function getBorderColor(hasError: boolean, isFocused: boolean, isHighlighted: boolean): ColorName {
  if (hasError) {
    return 'danger';
  }
  if (isFocused) {
    return 'primary';
  }
  return isHighlighted ? 'highlight' : 'border';
}
