import { findLatestOrder } from '../../domain/orders/orderWarnings';
import { compareByName, toSearchText } from '../../domain/text';
import type { Company } from '../../types/api';
import type { RootState } from '../store';
import { getChildRows } from '../tables';
import { cacheByObject } from './cacheByObject';
import { createAppSelector } from './createAppSelector';
import { selectProfile } from './profile';

/** Sorted by name. */
export const selectCompanies = createAppSelector([state => state.tables.companies], companies =>
  [...companies.byId.values()].sort(compareByName),
);

/** Returns the fee of a company's latest order, or else the agent's default fee. */
export function selectSuggestedFee(
  state: RootState,
  companyId: string | null | undefined,
): { feeCents: number; source: 'lastOrder' | 'default' } {
  const latestOrder = findLatestOrder(getChildRows(state.tables.orders, companyId ?? ''));
  return latestOrder
    ? { feeCents: latestOrder.feeCents, source: 'lastOrder' }
    : { feeCents: selectProfile(state).defaultFeeCents, source: 'default' };
}

const getNameSearchText = cacheByObject((company: Company) => toSearchText(company.name));

export function getCompanySearchText(company: Company | undefined): string {
  return company ? getNameSearchText(company) : '';
}
