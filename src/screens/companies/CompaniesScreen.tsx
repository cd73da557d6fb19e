import { type ReactElement, useState } from 'react';

import { EmptyState, NoSearchResults, SyncRefreshControl } from '../../components/common';
import { SearchField } from '../../components/form';
import { GroupedList, IconButton, Screen } from '../../components/ui';
import { filterByQuery, toSearchText } from '../../domain/text';
import { useToday } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectCompanies } from '../../store/selectors/companies';
import type { ScreenProps } from '../../types/navigation';
import { CompanyRow } from './CompanyRow';

export function CompaniesScreen({ navigation }: ScreenProps<'Companies'>): ReactElement {
  const today = useToday();
  const companies = useAppSelector(selectCompanies);
  const [query, setQuery] = useState('');
  const matches = filterByQuery(companies, query, company =>
    toSearchText(`${company.name} ${company.contactName}`),
  );
  const addCompany = (): void => navigation.navigate('CompanyForm', {});
  return (
    <Screen
      title="Companies"
      isScrollable={companies.length === 0}
      actions={<IconButton icon="add" label="New company" onPress={addCompany} />}
    >
      {companies.length === 0 ? (
        <EmptyState
          icon="apartment"
          tone="info"
          title="No companies yet"
          message="See who sends you work, what they owe and how fast they pay."
          action={{ label: 'Add a company', icon: 'add', onPress: addCompany }}
        />
      ) : (
        <GroupedList
          header={<SearchField placeholder="Company or contact" value={query} onChange={setQuery} />}
          groups={[{ key: 'companies', items: matches }]}
          getKey={company => company.id}
          renderItem={company => (
            <CompanyRow
              company={company}
              today={today}
              onPress={() => navigation.navigate('CompanyDetail', { companyId: company.id })}
            />
          )}
          emptyState={<NoSearchResults query={query} />}
          refreshControl={<SyncRefreshControl />}
        />
      )}
    </Screen>
  );
}
