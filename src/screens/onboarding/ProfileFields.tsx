// The profile fields that Onboarding and Settings share.
import { type ReactElement, useState } from 'react';

import { useToast } from '../../components/common';
import { ChipField, type FieldBinding, PickerField, SearchSheet, TextField } from '../../components/form';
import { ListRow, Text, toOptions } from '../../components/ui';
import { findState, US_STATES, type UsState } from '../../constants/states';
import type { ProfileFormValues } from '../../domain/profile/profileForms';
import { filterByQuery, toSearchText } from '../../domain/text';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { updateProfile } from '../../store/actions/profile';
import { selectProfile } from '../../store/selectors/profile';
import type { ThemePreference } from '../../types/api';

const THEME_OPTIONS = toOptions<ThemePreference>({ system: 'System', light: 'Light', dark: 'Dark' });

export function ProfileFields({
  bindField,
}: {
  bindField(name: keyof ProfileFormValues): FieldBinding<string>;
}): ReactElement {
  return (
    <>
      <TextField label="Your name" kind="name" autoComplete="name" {...bindField('displayName')} />
      <StateField {...bindField('homeState')} />
      <TextField
        label="Home base address"
        kind="address"
        autoComplete="street-address"
        placeholder="Street, city, state and ZIP"
        hint="Your miles are estimated from here."
        {...bindField('homeAddress')}
      />
      <TextField label="Default fee" kind="money" {...bindField('defaultFee')} />
    </>
  );
}

/** Applies the theme at once. */
export function ThemeField(): ReactElement {
  const dispatch = useAppDispatch();
  const { runAction } = useToast();
  const preference = useAppSelector(state => selectProfile(state).theme);
  return (
    <ChipField
      label="Theme"
      options={THEME_OPTIONS}
      value={preference}
      onChange={theme => runAction(() => dispatch(updateProfile({ theme })))}
    />
  );
}

function StateField({ value, onChange, error }: FieldBinding<string>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label="Home state"
        text={findState(value)?.name ?? null}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SearchSheet
          title="Home state"
          placeholder="State or two-letter code"
          listItems={searchStates}
          getKey={state => state.code}
          renderItem={state => (
            <ListRow
              title={state.name}
              trailing={<Text variant="label">{state.code}</Text>}
              onPress={() => {
                setIsOpen(false);
                onChange(state.code);
              }}
            />
          )}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function searchStates(query: string): readonly UsState[] {
  return filterByQuery(US_STATES, query, state => toSearchText(`${state.name} ${state.code}`));
}
