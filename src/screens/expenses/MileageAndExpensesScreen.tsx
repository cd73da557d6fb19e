import { type ReactElement, useState } from 'react';

import { EmptyState } from '../../components/common';
import { Box, Button, ChipGroup, Screen, toOptions } from '../../components/ui';
import type { MonthGroup } from '../../domain/calendar/months';
import { formatMiles, sumMiles } from '../../domain/mileage/miles';
import { sumDeductionCents } from '../../domain/mileage/rates';
import { formatMoney } from '../../domain/money';
import { formatCount, joinDetails } from '../../domain/text';
import { useToday } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectExpensesByMonth, selectTripsByMonth } from '../../store/selectors/expenses';
import { selectMileageRates } from '../../store/selectors/profile';
import type { ScreenProps } from '../../types/navigation';
import { ExpenseList } from './ExpenseList';
import { formatTotalAmount } from './MonthlyList';
import { TripList } from './TripList';

const LIST_LABELS = { trips: 'Trips', expenses: 'Expenses' };

export function MileageAndExpensesScreen({ navigation }: ScreenProps<'MileageAndExpenses'>): ReactElement {
  const year = useToday().slice(0, 4);
  const [list, setList] = useState<keyof typeof LIST_LABELS>('trips');
  const footer =
    list === 'trips' ? (
      <Button label="Log a trip" icon="add" onPress={() => navigation.navigate('TripForm', {})} />
    ) : (
      <Button label="Add an expense" icon="add" onPress={() => navigation.navigate('ExpenseForm', {})} />
    );
  return (
    <Screen title="Mileage & Expenses" isScrollable={false} footer={footer}>
      <Box px="l" pb="xs">
        <ChipGroup label="Show" options={toOptions(LIST_LABELS)} value={list} onChange={setList} />
      </Box>
      {list === 'trips' ? <AllTrips year={year} /> : <AllExpenses year={year} />}
    </Screen>
  );
}

function AllTrips({ year }: { year: string }): ReactElement {
  const months = useAppSelector(selectTripsByMonth);
  const rates = useAppSelector(selectMileageRates);
  const trips = listItemsInYear(months, year);
  return (
    <TripList
      months={months}
      total={{
        label: `Driven in ${year}`,
        value: formatMiles(sumMiles(trips)),
        detail: joinDetails(
          formatCount(trips.length, 'trip'),
          `${formatMoney(sumDeductionCents(trips, rates))} deduction`,
        ),
      }}
      emptyState={
        <EmptyState
          icon="directions-car"
          tone="info"
          title="No trips yet"
          message="Each check-in logs its drive for you. Add other business drives here."
        />
      }
    />
  );
}

function AllExpenses({ year }: { year: string }): ReactElement {
  const months = useAppSelector(selectExpensesByMonth);
  const expenses = listItemsInYear(months, year);
  return (
    <ExpenseList
      months={months}
      total={{
        label: `Spent in ${year}`,
        value: formatTotalAmount(expenses),
        detail: formatCount(expenses.length, 'expense'),
      }}
      emptyState={
        <EmptyState
          icon="receipt"
          tone="warning"
          title="No expenses yet"
          message="Add paper, toner and postage with a photo of the receipt, ready for tax time."
        />
      }
    />
  );
}

function listItemsInYear<Item>(months: readonly MonthGroup<Item>[], year: string): Item[] {
  return months.filter(({ month }) => month.startsWith(year)).flatMap(({ items }) => items);
}
