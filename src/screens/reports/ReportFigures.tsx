import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import {
  Amount,
  Banner,
  BarList,
  Button,
  Card,
  Columns,
  StatTile,
  Text,
  Touchable,
} from '../../components/ui';
import { EXPENSE_CATEGORY_LABELS } from '../../domain/expenses/categories';
import { formatMoney } from '../../domain/money';
import { formatNumber } from '../../domain/numbers';
import { describeUnreadableEntries } from '../../domain/reports/notarialFees';
import type { Report } from '../../domain/reports/report';
import { formatCount } from '../../domain/text';
import { TOUCH_TARGET_SIZE } from '../../theme/theme';
import { PaymentsCard } from './PaymentsCard';

const COLLAPSED_COMPANY_COUNT = 8;

/** The figures of a report. Each opens the rows behind it. */
export function ReportFigures({ report }: { report: Report }): ReactElement {
  const navigation = useNavigation();
  const { range, income, notarialFees, mileage } = report;
  const warning = notarialFees && describeUnreadableEntries(notarialFees);
  const openMileage = (): void => navigation.navigate('ReportMileage', { range });
  return (
    <>
      <PaymentsCard report={report} />
      <Columns>
        <StatTile
          label="Income"
          value={formatMoney(income.totalCents)}
          detail={formatCount(income.signingCount, 'signing')}
          onPress={() => navigation.navigate('ReportIncome', { range })}
        />
        <StatTile
          label="Notarial fees"
          value={notarialFees ? formatMoney(notarialFees.totalCents) : '–'}
          detail={notarialFees ? formatCount(notarialFees.actCount, 'act') : 'Loading journal…'}
          onPress={() => navigation.navigate('ReportNotarialFees', { range })}
        />
      </Columns>
      {warning !== null && <Banner tone="warning" icon="warning" title={warning} />}
      <Columns>
        <StatTile
          label="Miles"
          value={formatNumber(mileage.miles)}
          detail={formatCount(mileage.rows.length, 'trip')}
          onPress={openMileage}
        />
        <StatTile
          label="Deduction"
          value={formatMoney(mileage.deductionCents)}
          detail="at each trip’s rate"
          onPress={openMileage}
        />
      </Columns>
      <ExpensesCard report={report} />
      {report.payments.byCompany.length > 0 && <CompaniesCard report={report} />}
    </>
  );
}

function ExpensesCard({ report: { range, expenses } }: { report: Report }): ReactElement {
  const navigation = useNavigation();
  const bars = expenses.byCategory.map(({ category, amountCents }) => ({
    label: EXPENSE_CATEGORY_LABELS[category],
    value: amountCents,
    onPress: () => navigation.navigate('ReportExpenses', { range, category }),
  }));
  return (
    <Card gap="none" py="s">
      <Touchable
        flexDirection="row"
        alignItems="center"
        justifyContent="space-between"
        minHeight={TOUCH_TARGET_SIZE}
        onPress={() => navigation.navigate('ReportExpenses', { range })}
      >
        <Text variant="label">Expenses</Text>
        <Amount>{formatMoney(expenses.totalCents)}</Amount>
      </Touchable>
      <BarList bars={bars} formatValue={formatMoney} color="info" />
    </Card>
  );
}

function CompaniesCard({ report: { range, payments } }: { report: Report }): ReactElement {
  const navigation = useNavigation();
  const [companyLimit, setCompanyLimit] = useState(COLLAPSED_COMPANY_COUNT);
  const bars = payments.byCompany.slice(0, companyLimit).map(({ companyId, companyName, amountCents }) => ({
    label: companyName,
    value: amountCents,
    onPress: () => navigation.navigate('ReportPayments', { range, companyId }),
  }));
  return (
    <Card gap="none" pb="s">
      <Text variant="label">Payments by company</Text>
      <Text variant="caption" mb="xs">
        Check these against your 1099s
      </Text>
      <BarList bars={bars} formatValue={formatMoney} color="primary" />
      {bars.length < payments.byCompany.length && (
        <Button
          label={`Show all ${payments.byCompany.length} companies`}
          variant="plain"
          size="small"
          onPress={() => setCompanyLimit(Infinity)}
        />
      )}
    </Card>
  );
}
