import type { ReactElement } from 'react';

import { CrashBoundary } from '../components/common';
import { assistantScreens } from '../screens/assistant/routes';
import { checkInScreens } from '../screens/checkIn/routes';
import { companyScreens } from '../screens/companies/routes';
import { expenseScreens } from '../screens/expenses/routes';
import { invoiceScreens } from '../screens/invoices/routes';
import { journalScreens } from '../screens/journal/routes';
import { orderImportScreens } from '../screens/orderImport/routes';
import { orderScreens } from '../screens/orders/routes';
import { paymentScreens } from '../screens/payments/routes';
import { reportScreens } from '../screens/reports/routes';
import { settingsScreens } from '../screens/settings/routes';
import { syncScreens } from '../screens/sync/routes';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

/** From iOS 26, a slide anywhere on a screen goes back, which takes over sliders and rows. The edge still does. */
const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true, fullScreenGestureEnabled: false };

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {assistantScreens}
      {checkInScreens}
      {companyScreens}
      {expenseScreens}
      {invoiceScreens}
      {journalScreens}
      {orderImportScreens}
      {orderScreens}
      {paymentScreens}
      {reportScreens}
      {settingsScreens}
      {syncScreens}
    </Stack.Navigator>
  );
}

function renderScreenLayout({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  return <CrashBoundary canGoBack={route.name !== 'Tabs'}>{children}</CrashBoundary>;
}
