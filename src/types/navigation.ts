import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { OrderFilter } from '../domain/orders/pipeline';
import type { AssistantRoutes } from '../screens/assistant/routes';
import type { CheckInRoutes } from '../screens/checkIn/routes';
import type { CompanyRoutes } from '../screens/companies/routes';
import type { ExpenseRoutes } from '../screens/expenses/routes';
import type { InvoiceRoutes } from '../screens/invoices/routes';
import type { JournalRoutes } from '../screens/journal/routes';
import type { OrderImportRoutes } from '../screens/orderImport/routes';
import type { OrderRoutes } from '../screens/orders/routes';
import type { PaymentRoutes } from '../screens/payments/routes';
import type { ReportRoutes } from '../screens/reports/routes';
import type { SettingsRoutes } from '../screens/settings/routes';
import type { SyncRoutes } from '../screens/sync/routes';

export type TabRoutes = {
  Today: undefined;
  Orders: { filter: OrderFilter } | undefined;
  Calendar: undefined;
  Menu: undefined;
};

/** Each area declares its routes and their screens in its own routes.tsx. */
export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> } & AssistantRoutes &
  CheckInRoutes &
  CompanyRoutes &
  ExpenseRoutes &
  InvoiceRoutes &
  JournalRoutes &
  OrderImportRoutes &
  OrderRoutes &
  PaymentRoutes &
  ReportRoutes &
  SettingsRoutes &
  SyncRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  ScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
