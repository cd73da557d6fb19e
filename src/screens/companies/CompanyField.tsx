import { type ReactElement, useState } from 'react';

import { type InputFieldProps, PickerField, SearchSheet } from '../../components/form';
import { Avatar, IconTile, ListRow } from '../../components/ui';
import { type CompanyChoice, isPrivateClient, listCompanyChoices } from '../../domain/companies/company';
import { useAppSelector } from '../../hooks/useStore';
import { selectCompanies } from '../../store/selectors/companies';

interface CompanyFieldProps extends Omit<InputFieldProps, 'label'> {
  value: CompanyChoice | null;
  onChange(choice: CompanyChoice): void;
}

/** Picks a company, or names a new one that is created when the form is saved. */
export function CompanyField({ value, onChange, ...field }: CompanyFieldProps): ReactElement {
  const companies = useAppSelector(selectCompanies);
  const [isOpen, setIsOpen] = useState(false);
  const isNew = value?.id === null && !isPrivateClient(value);

  function chooseCompany(choice: CompanyChoice): void {
    setIsOpen(false);
    onChange(choice);
  }

  return (
    <>
      <PickerField
        label={isNew ? 'Company · new' : 'Company'}
        text={value?.name ?? null}
        placeholder="Choose or add"
        onPress={() => setIsOpen(true)}
        {...field}
      />
      {isOpen && (
        <SearchSheet
          title="Company"
          placeholder="Find or add a company"
          listItems={query => listCompanyChoices(companies, query)}
          getKey={choice => choice.id ?? choice.name}
          renderItem={choice => <CompanyChoiceRow choice={choice} onPress={() => chooseCompany(choice)} />}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function CompanyChoiceRow({ choice, onPress }: { choice: CompanyChoice; onPress(): void }): ReactElement {
  if (isPrivateClient(choice)) {
    return (
      <ListRow
        title={choice.name}
        subtitle="Someone who hires you directly"
        leading={<IconTile name="person" tone="neutral" />}
        onPress={onPress}
      />
    );
  }
  if (choice.id === null) {
    return (
      <ListRow
        title={`Add “${choice.name}”`}
        subtitle="New company"
        leading={<IconTile name="add" tone="primary" />}
        onPress={onPress}
      />
    );
  }
  return <ListRow title={choice.name} leading={<Avatar name={choice.name} />} onPress={onPress} />;
}
