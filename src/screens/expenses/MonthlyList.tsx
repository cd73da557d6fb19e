import { type ReactElement, type ReactNode, useMemo } from 'react';

import { SyncBanner, SyncRefreshControl } from '../../components/common';
import { Amount, FeatureCard, GroupedList, Text } from '../../components/ui';
import type { MonthGroup } from '../../domain/calendar/months';
import { formatDate } from '../../domain/dates';
import { sumAmountCents } from '../../domain/expenses/amounts';
import { formatMoney } from '../../domain/money';

export interface MonthlyListProps<Item> {
  months: readonly MonthGroup<Item>[];
  /** The figure that leads a list with rows. */
  total: { label: string; value: string; detail: string };
  emptyState: ReactElement;
}

interface Props<Item> extends MonthlyListProps<Item> {
  formatMonthTotal(items: readonly NoInfer<Item>[]): string;
  renderItem(item: Item): ReactNode;
}

/** Rows by month, with the total of each month. */
export function MonthlyList<Item extends { id: string }>({
  months,
  total,
  formatMonthTotal,
  ...list
}: Props<Item>): ReactElement {
  const groups = useMemo(
    () =>
      months.map(({ month, items }) => ({
        key: month,
        title: () => formatDate(`${month}-01`, 'MMMM yyyy'),
        detail: formatMonthTotal(items),
        items,
      })),
    [months, formatMonthTotal],
  );
  const header = (
    <>
      <SyncBanner />
      {months.length > 0 && (
        <FeatureCard gap="none">
          <Text variant="label" color="onFeatureSecondary">
            {total.label}
          </Text>
          <Amount variant="display" color="onFeature" numberOfLines={1} adjustsFontSizeToFit>
            {total.value}
          </Amount>
          <Text variant="caption" color="onFeatureSecondary">
            {total.detail}
          </Text>
        </FeatureCard>
      )}
    </>
  );
  return (
    <GroupedList
      header={header}
      groups={groups}
      getKey={item => item.id}
      refreshControl={<SyncRefreshControl />}
      {...list}
    />
  );
}

export function formatTotalAmount(rows: readonly { amountCents: number }[]): string {
  return formatMoney(sumAmountCents(rows));
}
