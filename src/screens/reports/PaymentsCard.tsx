import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Amount, BarChart, Box, Card, Icon, Text, Touchable } from '../../components/ui';
import { sumAmountCents } from '../../domain/expenses/amounts';
import { formatMoney, formatShortMoney } from '../../domain/money';
import { listChartPeriods } from '../../domain/reports/chartPeriods';
import { describeRange, isInRange } from '../../domain/reports/dateRange';
import type { Report } from '../../domain/reports/report';
import { formatCount, joinDetails } from '../../domain/text';

/** Payments received, with a bar for each part of the range. The largest bar is highlighted. */
export function PaymentsCard({ report: { range, payments } }: { report: Report }): ReactElement {
  const navigation = useNavigation();
  const bars = listChartPeriods(range).map(period => ({
    label: period.label,
    value: sumAmountCents(payments.rows.filter(row => isInRange(row.date, period.range))),
    onPress: () => navigation.navigate('ReportPayments', { range: period.range }),
  }));
  const values = bars.map(bar => bar.value);
  return (
    <Card>
      <Touchable
        flexDirection="row"
        alignItems="center"
        onPress={() => navigation.navigate('ReportPayments', { range })}
      >
        <Box flex={1}>
          <Text variant="label">Payments received</Text>
          <Amount variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney(payments.totalCents)}
          </Amount>
          <Text variant="caption">
            {joinDetails(formatCount(payments.rows.length, 'payment'), describeRange(range))}
          </Text>
        </Box>
        <Icon name="chevron-right" color="textSecondary" />
      </Touchable>
      {payments.totalCents > 0 && bars.length > 1 && (
        <BarChart
          bars={bars}
          formatValue={cents => formatShortMoney(Math.round(cents / 100) * 100)}
          highlightedIndex={values.indexOf(Math.max(...values))}
          showsValues
        />
      )}
    </Card>
  );
}
