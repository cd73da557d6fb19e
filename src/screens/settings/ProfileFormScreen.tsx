import { type ReactElement, useState } from 'react';

import { useDiscardGuard, useForm } from '../../components/form';
import { Banner, Button, Screen } from '../../components/ui';
import { describeJournalNotice } from '../../domain/journal/notice';
import { formatPlainMoney } from '../../domain/money';
import { profileSchema } from '../../domain/profile/profileForms';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { editProfile } from '../../store/actions/profile';
import { selectProfile } from '../../store/selectors/profile';
import type { ScreenProps } from '../../types/navigation';
import { ProfileFields } from '../onboarding/ProfileFields';

export function ProfileFormScreen({ navigation }: ScreenProps<'ProfileForm'>): ReactElement {
  const dispatch = useAppDispatch();
  const [initialProfile] = useState(useAppSelector(selectProfile));
  const form = useForm({
    initialValues: { ...initialProfile, defaultFee: formatPlainMoney(initialProfile.defaultFeeCents) },
    schema: profileSchema,
    onSubmit({ defaultFee, ...values }) {
      dispatch(editProfile(initialProfile, { ...values, defaultFeeCents: defaultFee }, 'profile'));
      navigation.goBack();
    },
  });
  useDiscardGuard(form);
  return (
    <Screen
      title="Your profile"
      navigationButton="close"
      footer={<Button label="Save profile" onPress={form.submit} />}
    >
      <ProfileFields bindField={form.bindField} />
      {form.values.homeState !== initialProfile.homeState && (
        <Banner
          tone="warning"
          icon="gavel"
          title="Your journal answers are kept for each state"
          message={describeJournalNotice(form.values.homeState)}
        />
      )}
    </Screen>
  );
}
