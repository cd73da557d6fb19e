// The rows behind each figure of a report.
import type { ReactElement } from 'react';

import { EmptyState, SkeletonList } from '../../components/common';
import { Amount, DateTile, ListRow, Screen } from '../../components/ui';
import { groupByMonth } from '../../domain/calendar/months';
import { EXPENSE_CATEGORY_LABELS } from '../../domain/expenses/categories';
import { formatMiles } from '../../domain/mileage/miles';
import { formatRateDollars } from '../../domain/mileage/rates';
import { formatMoney } from '../../domain/money';
import { formatSignerNames } from '../../domain/orders/signerNames';
import { describeRange } from '../../domain/reports/dateRange';
import { formatCount, joinDetails } from '../../domain/text';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useAppSelector, useRow } from '../../hooks/useStore';
import { selectReport } from '../../store/selectors/reports';
import type { ScreenProps } from '../../types/navigation';
import type { CalendarDate } from '../../types/records';
import { ExpenseList } from '../expenses/ExpenseList';
import { formatTotalAmount, MonthlyList } from '../expenses/MonthlyList';
import { TripList } from '../expenses/TripList';

const EMPTY_STATE = (
  <EmptyState
    icon="event-busy"
    tone="neutral"
    title="None in this period"
    message="Go back to pick other dates."
  />
);

export function ReportPaymentsScreen({ navigation, route }: ScreenProps<'ReportPayments'>): ReactElement {
  const { range, companyId } = route.params;
  const { payments } = useAppSelector(state => selectReport(state, range));
  const company = useRow('companies', companyId);
  const rows = payments.rows.filter(row => companyId === undefined || row.companyId === companyId);
  return (
    <Screen title={company?.name ?? 'Payments received'} isScrollable={false}>
      <MonthlyList
        months={groupByMonth(rows)}
        total={{
          label: describeRange(range),
          value: formatTotalAmount(rows),
          detail: `${formatCount(rows.length, 'payment')}, by date received`,
        }}
        formatMonthTotal={formatTotalAmount}
        emptyState={EMPTY_STATE}
        renderItem={row => (
          <AmountRow
            row={row}
            title={company ? row.method : row.companyName}
            subtitle={joinDetails(
              !company && row.method,
              row.invoiceNumbers.length > 1
                ? formatCount(row.invoiceNumbers.length, 'invoice')
                : row.invoiceNumbers[0],
            )}
            onPress={() => navigation.navigate('PaymentReceipt', { depositId: row.id })}
          />
        )}
      />
    </Screen>
  );
}

export function ReportIncomeScreen({ route }: ScreenProps<'ReportIncome'>): ReactElement {
  const { range, income } = useAppSelector(state => selectReport(state, route.params.range));
  return (
    <Screen title="Income" isScrollable={false}>
      <MonthlyList
        months={groupByMonth(income.rows)}
        total={{
          label: describeRange(range),
          value: formatMoney(income.totalCents),
          detail: 'What you earned, paid or not, less write-offs',
        }}
        formatMonthTotal={formatTotalAmount}
        emptyState={EMPTY_STATE}
        renderItem={row => (
          <AmountRow
            row={row}
            recordId={row.recordId}
            title={row.signerNames.length > 0 ? formatSignerNames(row.signerNames) : row.companyName}
            subtitle={joinDetails(row.description, row.invoiceLabel)}
          />
        )}
      />
    </Screen>
  );
}

export function ReportNotarialFeesScreen({ route }: ScreenProps<'ReportNotarialFees'>): ReactElement {
  const { range, notarialFees } = useAppSelector(state => selectReport(state, route.params.range));
  if (!notarialFees) {
    return (
      <Screen title="Notarial fees">
        <SkeletonList label="Loading your journal" />
      </Screen>
    );
  }
  return (
    <Screen title="Notarial fees" isScrollable={false}>
      <MonthlyList
        months={groupByMonth(notarialFees.rows)}
        total={{
          label: describeRange(range),
          value: formatMoney(notarialFees.totalCents),
          detail:
            'Your journal’s fees, capped at each order’s fee. Your accountant needs this for Schedule SE.',
        }}
        formatMonthTotal={formatTotalAmount}
        emptyState={EMPTY_STATE}
        renderItem={row => (
          <AmountRow
            row={row}
            recordId={row.id}
            title={formatSignerNames(row.signerNames)}
            subtitle={joinDetails(
              formatCount(row.actCount, 'act'),
              row.journalCents > row.amountCents && `${formatMoney(row.journalCents)} before the cap`,
              row.unreadableCount > 0 && `${row.unreadableCount} can’t be read`,
            )}
          />
        )}
      />
    </Screen>
  );
}

export function ReportMileageScreen({ route }: ScreenProps<'ReportMileage'>): ReactElement {
  const { range, mileage } = useAppSelector(state => selectReport(state, route.params.range));
  const rateDetails = mileage.byRate.map(
    rate => `${formatMiles(rate.miles)} at $${formatRateDollars(rate.centsPerMile)}`,
  );
  return (
    <Screen title="Mileage deduction" isScrollable={false}>
      <TripList
        months={groupByMonth(mileage.rows)}
        total={{
          label: describeRange(range),
          value: formatMoney(mileage.deductionCents),
          detail: joinDetails(...rateDetails),
        }}
        emptyState={EMPTY_STATE}
      />
    </Screen>
  );
}

export function ReportExpensesScreen({ route }: ScreenProps<'ReportExpenses'>): ReactElement {
  const { range, category } = route.params;
  const { expenses } = useAppSelector(state => selectReport(state, range));
  const rows = expenses.rows.filter(row => category === undefined || row.category === category);
  return (
    <Screen title={category ? EXPENSE_CATEGORY_LABELS[category] : 'Expenses'} isScrollable={false}>
      <ExpenseList
        months={groupByMonth(rows)}
        total={{
          label: describeRange(range),
          value: formatTotalAmount(rows),
          detail: formatCount(rows.length, 'expense'),
        }}
        emptyState={EMPTY_STATE}
      />
    </Screen>
  );
}

interface AmountRowProps {
  row: { date: CalendarDate; amountCents: number };
  title: string;
  subtitle: string;
  /** The record that a tap opens, in place of onPress. */
  recordId?: string;
  onPress?(): void;
}

function AmountRow({ row, recordId, onPress, ...text }: AmountRowProps): ReactElement {
  const openRecord = useOpenRecord(recordId);
  return (
    <ListRow
      {...text}
      leading={<DateTile date={row.date} />}
      trailing={<Amount>{formatMoney(row.amountCents)}</Amount>}
      onPress={openRecord ?? onPress}
    />
  );
}
