import { z } from 'zod';

import type { BillingMethod, Company, CompanyKind } from '../../types/api';
import { FIELD_LIMITS } from '../../types/fieldLimits';
import type { RowValues } from '../../types/records';
import { createNumberSchema, createTextSchema, optionalEmailSchema } from '../fieldSchemas';
import { collapseWhitespace, filterByQuery, toSearchText } from '../text';

const LIMITS = FIELD_LIMITS.Company;
export const DEFAULT_TERMS_DAYS = 15;
export const PRIVATE_CLIENT_NAME = 'Private client';

export const COMPANY_KIND_LABELS: Record<CompanyKind, string> = {
  title: 'Title company',
  signing_service: 'Signing service',
  lender: 'Lender',
  other: 'Other',
};

/** A company picked in a form. A null id means that saving the form creates it. */
export interface CompanyChoice {
  id: string | null;
  name: string;
}

/** Returns true for the one company that stands for all walk-in clients. */
export function isPrivateClient(company: { name: string } | null | undefined): boolean {
  return company?.name.toLowerCase() === PRIVATE_CLIENT_NAME.toLowerCase();
}

export function findCompanyByName<Named extends { name: string }>(
  companies: readonly Named[],
  name: string,
): Named | undefined {
  const expectedName = collapseWhitespace(name).toLowerCase();
  return companies.find(company => company.name.toLowerCase() === expectedName);
}

/** Returns the companies that match query, the private client among them, and then query as a new company. */
export function listCompanyChoices(companies: readonly Company[], query: string): CompanyChoice[] {
  const privateClient = findCompanyByName(companies, PRIVATE_CLIENT_NAME) ?? {
    id: null,
    name: PRIVATE_CLIENT_NAME,
  };
  const choices = [...companies.filter(company => company !== privateClient), privateClient];
  const matches = filterByQuery(choices, query, choice => toSearchText(choice.name));
  const name = collapseWhitespace(query);
  return name === '' || findCompanyByName(choices, name) ? [...matches] : [...matches, { id: null, name }];
}

export function buildCompanyValues(name: string): RowValues<'companies'> {
  return {
    name: collapseWhitespace(name),
    kind: inferCompanyKind(name),
    contactName: '',
    phone: '',
    billingEmail: '',
    billingMethod: 'email',
    termsDays: DEFAULT_TERMS_DAYS,
    notes: '',
  };
}

export function describeTerms(termsDays: number): string {
  return termsDays === 0 ? 'Due on receipt' : `${termsDays}-day terms`;
}

export type CompanyFormValues = Omit<RowValues<'companies'>, 'termsDays'> & { termsDays: string };

export function createCompanySchema(
  companies: readonly Company[],
  editedCompany: Company | undefined,
): z.ZodType<RowValues<'companies'>, CompanyFormValues> {
  const otherCompanies = companies.filter(company => company.id !== editedCompany?.id);
  return z.object({
    name: createTextSchema(LIMITS.name, 'Enter the company’s name')
      .refine(name => !findCompanyByName(otherCompanies, name), 'You already have a company with this name')
      .transform(collapseWhitespace)
      .refine(
        name => isPrivateClient(editedCompany) || !isPrivateClient({ name }),
        'This name is kept for people who hire you directly',
      ),
    kind: z.custom<CompanyKind>(),
    contactName: createTextSchema(LIMITS.contactName),
    phone: createTextSchema(LIMITS.phone),
    billingEmail: optionalEmailSchema,
    billingMethod: z.custom<BillingMethod>(),
    termsDays: createNumberSchema(0, LIMITS.termsDays),
    notes: createTextSchema(LIMITS.notes),
  });
}

function inferCompanyKind(name: string): CompanyKind {
  if (/\b(title|escrow|abstract|settlements?)\b/i.test(name)) {
    return 'title';
  }
  if (/\b(signings?|closings?|notary|notaries)\b/i.test(name)) {
    return 'signing_service';
  }
  return /\b(bank|mortgage|lending|loans?|credit union)\b/i.test(name) ? 'lender' : 'other';
}
