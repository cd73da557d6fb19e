import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { BareInput, InputField, useDiscardGuard, useForm } from '../../components/form';
import { Button, Screen } from '../../components/ui';
import { pastedTextSchema } from '../../domain/orders/orderImport';
import type { ScreenProps } from '../../types/navigation';

export function PasteConfirmationScreen({ navigation }: ScreenProps<'PasteConfirmation'>): ReactElement {
  const form = useForm({
    initialValues: { text: '' },
    schema: pastedTextSchema,
    showsErrorToast: false,
    onSubmit(confirmation) {
      Keyboard.dismiss();
      navigation.navigate('ReadConfirmation', { confirmation });
      // useForm submits the same values only once, and the user comes back here after a cancelled or failed read.
      form.setValues(confirmation);
    },
  });
  // A successful read removes this screen while it is in the background.
  useDiscardGuard({ isDirty: form.isDirty, isSaved: () => !navigation.isFocused() });
  const { value, onChange, error } = form.bindField('text');
  return (
    <Screen
      title="Paste a confirmation"
      footer={<Button label="Fill in the order" icon="auto-awesome" onPress={form.submit} />}
    >
      <InputField
        label="Confirmation"
        hint="Copy the whole email or text, replies too. The latest time and fee count."
        error={error}
      >
        <BareInput
          aria-label="Confirmation"
          placeholder="Press and hold here, then tap Paste"
          autoFocus
          autoCorrect={false}
          multiline
          style={styles.input}
          value={value}
          onChangeText={onChange}
        />
      </InputField>
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { height: 240 } });
