import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { BackHandler, Platform, StyleSheet, TextInput } from 'react-native';

import { describeError, useToast } from '../../components/common';
import { FieldError } from '../../components/form';
import { Box, Button, Row, Text } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';

const CODE_LENGTH = 6;

export function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail(): void }): ReactElement {
  const { api } = useServices();
  const { startSession } = useSession();
  const { showToast, showError } = useToast();
  const [code, setCode] = useState('');
  const signIn = useMutation({
    mutationFn: (fullCode: string) => api.createSession(email, fullCode).then(startSession),
  });
  const resend = useMutation({
    mutationFn: () => api.requestCode(email),
    onSuccess: () => {
      enterCode('');
      showToast({ message: 'We sent you a new code.' });
    },
    onError: showError,
  });

  // Sign-in is outside the navigator, so Android's back button would otherwise leave the app.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onChangeEmail();
      return true;
    });
    return () => subscription.remove();
  }, [onChangeEmail]);

  function enterCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === code || signIn.isPending) {
      return;
    }
    setCode(digits);
    signIn.reset();
    if (digits.length === CODE_LENGTH) {
      signIn.mutate(digits);
    }
  }

  return (
    <>
      <Box gap="xs">
        <Text role="heading" variant="heading">
          Check your email
        </Text>
        <Text color="textSecondary">Enter the 6-digit code we sent to {email}.</Text>
      </Box>
      <CodeInput code={code} hasError={signIn.isError} onChange={enterCode} />
      <FieldError message={signIn.error ? describeError(signIn.error) : undefined} />
      <Button
        label="Sign in"
        isBusy={signIn.isPending}
        isDisabled={code.length < CODE_LENGTH}
        onPress={() => signIn.mutate(code)}
      />
      <Row justifyContent="center" gap="none" flexWrap="wrap">
        <Button
          label="Send a new code"
          variant="plain"
          size="small"
          isBusy={resend.isPending}
          onPress={resend.mutate}
        />
        <Button label="Change email" variant="plain" size="small" onPress={onChangeEmail} />
      </Row>
    </>
  );
}

/** Six boxes under one invisible input, so that paste and the system's code autofill work. */
function CodeInput({
  code,
  hasError,
  onChange,
}: {
  code: string;
  hasError: boolean;
  onChange(text: string): void;
}): ReactElement {
  const idleBorderColor = hasError ? 'danger' : 'border';
  return (
    <Row gap="s">
      {Array.from({ length: CODE_LENGTH }, (_, index) => (
        <Box
          key={index}
          aria-hidden
          flex={1}
          height={56}
          alignItems="center"
          justifyContent="center"
          bg="background"
          borderRadius="input"
          borderWidth={index === code.length ? 2 : 1}
          borderColor={index === code.length ? 'primary' : idleBorderColor}
        >
          <Text variant="title" allowFontScaling={false}>
            {code[index]}
          </Text>
        </Box>
      ))}
      <TextInput
        aria-label="6-digit code"
        value={code}
        onChangeText={onChange}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
        style={[StyleSheet.absoluteFill, styles.invisibleInput]}
      />
    </Row>
  );
}

// iOS does not deliver touches to a view whose opacity is 0.01 or less.
const styles = StyleSheet.create({ invisibleInput: { opacity: 0.02, color: 'transparent' } });
