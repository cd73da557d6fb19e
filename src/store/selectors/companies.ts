import { findLatestOrder } from '../../domain/orders/orderWarnings';
import { toSearchText } from '../../domain/text';
import type { Company } from '../../types/api';
import type { RootState } from '../store';
import { getChildRows } from '../tables';
import { cacheByObject } from './cacheByObject';
import { createAppSelector } from './createAppSelector';
import { selectProfile } from './profile';

const nameCollator = new Intl.Collator('en-US');

/** Sorted by name. */
export const selectCompanies = createAppSelector([state => state.tables.companies], companies =>
  [...companies.byId.values()].sort((a, b) => nameCollator.compare(a.name, b.name)),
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
