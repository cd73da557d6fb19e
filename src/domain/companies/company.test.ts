import { buildCompany } from '../../../dev/testing/rowBuilders';
import { createCompanySchema } from './company';

function parseRename(oldName: string, name: string) {
  const company = buildCompany(oldName);
  return createCompanySchema([company], company).safeParse({ ...company, name, termsDays: '15' });
}

it('rejects renaming a company to "Private client"', () => {
  expect(parseRename('Lone Oak Title', 'private  client').error?.issues).toMatchObject([{ path: ['name'] }]);
});

it('accepts the unchanged name of the private-client company', () => {
  expect(parseRename('Private client', 'Private client').success).toBe(true);
});
