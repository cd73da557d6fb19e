import { FORM_SCREEN_OPTIONS, Stack } from '../../navigation/Stack';
import { CompaniesScreen } from './CompaniesScreen';
import { CompanyDetailScreen } from './CompanyDetailScreen';
import { CompanyFormScreen } from './CompanyFormScreen';

export type CompanyRoutes = {
  Companies: undefined;
  CompanyDetail: { companyId: string };
  CompanyForm: { companyId?: string };
};

export const companyScreens = (
  <Stack.Group>
    <Stack.Screen name="Companies" component={CompaniesScreen} />
    <Stack.Screen name="CompanyDetail" component={CompanyDetailScreen} />
    <Stack.Screen name="CompanyForm" component={CompanyFormScreen} options={FORM_SCREEN_OPTIONS} />
  </Stack.Group>
);
