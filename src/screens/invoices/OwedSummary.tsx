import type { ReactElement } from 'react';

import { Amount, Banner, Box, FeatureCard, Row, SegmentBar, Text } from '../../components/ui';
import { sumBalances } from '../../domain/invoices/invoiceSummary';
import { formatMoney, formatShortMoney } from '../../domain/money';
import { formatCount, joinDetails } from '../../domain/text';
import { useAppSelector, useRow } from '../../hooks/useStore';
import { selectOverdueInvoices } from '../../store/selectors/invoices';
import { selectPipeline } from '../../store/selectors/orders';
import type { CalendarDate } from '../../types/records';

/** What is owed, split into not due and overdue, with the overdue banner. */
export function OwedSummary({
  today,
  onShowOverdue,
}: {
  today: CalendarDate;
  onShowOverdue(): void;
}): ReactElement {
  const { owed, toInvoice } = useAppSelector(selectPipeline);
  const overdueInvoices = useAppSelector(state => selectOverdueInvoices(state, today));
  const overdueCents = sumBalances(overdueInvoices);
  const companyIds = [...new Set(overdueInvoices.map(({ invoice }) => invoice.companyId))];
  const firstCompany = useRow('companies', companyIds[0]);
  return (
    <>
      <FeatureCard gap="s">
        <Box>
          <Text variant="label" color="onFeatureSecondary">
            Owed to you
          </Text>
          <Row alignItems="baseline" flexWrap="wrap" rowGap="none">
            <Amount variant="display" color="onFeature">
              {formatMoney(owed)}
            </Amount>
            {toInvoice > 0 && (
              <Text variant="caption" color="onFeatureSecondary">
                + {formatShortMoney(toInvoice)} to invoice
              </Text>
            )}
          </Row>
        </Box>
        <SegmentBar
          emptyColor="featureOverlay"
          segments={[
            { value: owed - overdueCents, color: 'featureAccent' },
            { value: overdueCents, color: 'featureDanger' },
          ]}
        />
        <Row justifyContent="space-between" flexWrap="wrap" rowGap="none">
          <Text variant="caption" color="onFeatureSecondary">
            {formatShortMoney(owed - overdueCents)} not due yet
          </Text>
          <Text variant="caption" color="onFeatureSecondary">
            {formatShortMoney(overdueCents)} overdue
          </Text>
        </Row>
      </FeatureCard>
      {overdueInvoices.length > 0 && (
        <Banner
          tone="danger"
          icon="error"
          title={`${formatCount(overdueInvoices.length, 'invoice is', 'invoices are')} overdue`}
          message={joinDetails(
            companyIds.length === 1 ? firstCompany?.name : `${companyIds.length} companies`,
            formatMoney(overdueCents),
          )}
          actionLabel="Show"
          onPress={onShowOverdue}
        />
      )}
    </>
  );
}
