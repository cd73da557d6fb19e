import { type ReactElement, useState } from 'react';

import { TextField, useDiscardGuard, useForm } from '../../components/form';
import { Button, Screen, Text } from '../../components/ui';
import { businessDetailsSchema } from '../../domain/profile/profileForms';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { editProfile } from '../../store/actions/profile';
import { selectProfile } from '../../store/selectors/profile';
import type { ScreenProps } from '../../types/navigation';

export function BusinessDetailsScreen({ navigation }: ScreenProps<'BusinessDetails'>): ReactElement {
  const dispatch = useAppDispatch();
  const [profile] = useState(useAppSelector(selectProfile));
  const form = useForm({
    initialValues: profile,
    schema: businessDetailsSchema,
    onSubmit(values) {
      dispatch(editProfile(profile, values, 'business details'));
      navigation.goBack();
    },
  });
  useDiscardGuard(form);
  return (
    <Screen
      title="Business details"
      navigationButton="close"
      footer={<Button label="Save details" onPress={form.submit} />}
    >
      <Text color="textSecondary">
        These appear on your invoices and receipts, with {profile.authSubject}.
      </Text>
      <TextField
        label="Business name"
        kind="name"
        placeholder={profile.displayName}
        {...form.bindField('businessName')}
      />
      <TextField label="Phone" kind="phone" autoComplete="tel" {...form.bindField('businessPhone')} />
      <TextField
        label="Mailing address"
        kind="multiline"
        hint="Your home base address is never printed."
        {...form.bindField('businessAddress')}
      />
      <TextField
        label="How to pay you"
        kind="multiline"
        placeholder="Make checks payable to… or Zelle to…"
        {...form.bindField('paymentInstructions')}
      />
    </Screen>
  );
}
