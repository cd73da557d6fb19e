import { createRow, updateRow } from '../../domain/changes';
import { buildCompanyValues, type CompanyChoice, findCompanyByName } from '../../domain/companies/company';
import { createId } from '../../domain/ids';
import { UserError } from '../../domain/UserError';
import type { Change, Company } from '../../types/api';
import type { RowValues } from '../../types/records';
import { selectCompanies } from '../selectors/companies';
import type { AppThunk, RootState } from '../store';
import { getChildRows } from '../tables';
import { requireRow } from './requireRow';
import { deleteRows } from './rows';

/** Returns the id of a picked company, with the change that creates it when it does not exist. */
export function resolveCompanyChoice(
  state: RootState,
  choice: CompanyChoice,
): { companyId: string; changes: Change[] } {
  const company =
    state.tables.companies.byId.get(choice.id ?? '') ??
    findCompanyByName(selectCompanies(state), choice.name);
  if (company) {
    return { companyId: company.id, changes: [] };
  }
  const companyId = createId();
  return { companyId, changes: [createRow('companies', companyId, buildCompanyValues(choice.name))] };
}

/** Creates a company, or edits initialCompany. Returns its id. */
export function saveCompany(values: RowValues<'companies'>, initialCompany?: Company): AppThunk<string> {
  return (_dispatch, getState, { replica }) => {
    if (initialCompany) {
      requireRow(getState().tables.companies.byId.get(initialCompany.id), 'company');
    }
    const change = initialCompany
      ? updateRow('companies', initialCompany, values)
      : createRow('companies', createId(), values);
    replica.commit(`${initialCompany ? 'Edited' : 'Added'} ${values.name}`, [change]);
    return change.id;
  };
}

/** Returns the function that undoes the deletion. */
export function deleteCompany(company: Company): AppThunk<() => void> {
  return (dispatch, getState) => {
    const { orders, invoices } = getState().tables;
    if (getChildRows(orders, company.id).length > 0 || getChildRows(invoices, company.id).length > 0) {
      throw new UserError('A company with orders or invoices can’t be deleted.');
    }
    return dispatch(deleteRows('companies', [company.id], company.name));
  };
}
