import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Amount, Banner, Box, Card, Row, SegmentBar, Text, Touchable } from '../../components/ui';
import { sumBalances } from '../../domain/invoices/invoiceSummary';
import { formatMoney, formatShortMoney } from '../../domain/money';
import type { OrderFilter, PipelineStage } from '../../domain/orders/pipeline';
import { formatCount, joinDetails } from '../../domain/text';
import { useAppSelector } from '../../hooks/useStore';
import { selectDraftInvoices } from '../../store/selectors/invoices';
import { selectPipeline } from '../../store/selectors/orders';
import { type ColorName, type Tone, TONES } from '../../theme/colors';

const STAGES: { stage: PipelineStage; label: string; tone: Tone; barColor: ColorName }[] = [
  { stage: 'booked', label: 'Booked', tone: 'info', barColor: 'info' },
  { stage: 'toInvoice', label: 'To invoice', tone: 'warning', barColor: 'highlight' },
  { stage: 'owed', label: 'Owed to you', tone: 'primary', barColor: 'primary' },
];

/** The money at each stage. Tapping a stage filters the list to its orders, and tapping it again clears that. */
export function PipelineCard({
  filter,
  onChangeFilter,
}: {
  filter: OrderFilter;
  onChangeFilter(filter: OrderFilter): void;
}): ReactElement {
  const navigation = useNavigation();
  const pipeline = useAppSelector(selectPipeline);
  const drafts = useAppSelector(selectDraftInvoices);
  return (
    <>
      <Card p="s" gap="xs">
        <Row gap="none" flexWrap="wrap">
          {STAGES.map(({ stage, label, tone }) => (
            <Touchable
              key={stage}
              role="checkbox"
              aria-checked={filter === stage}
              onPress={() => onChangeFilter(filter === stage ? 'all' : stage)}
              flexGrow={1}
              p="s"
              borderRadius="input"
              bg={filter === stage ? TONES[tone].tint : 'transparent'}
            >
              <Text variant="label" color={TONES[tone].color}>
                {label}
              </Text>
              <Amount variant="heading">{formatShortMoney(pipeline[stage])}</Amount>
            </Touchable>
          ))}
        </Row>
        <Box px="s" pb="s">
          <SegmentBar
            segments={STAGES.map(({ stage, barColor }) => ({ value: pipeline[stage], color: barColor }))}
          />
        </Box>
      </Card>
      {drafts.length > 0 && (
        <Banner
          tone="info"
          icon="drafts"
          title={joinDetails(
            `Not sent: ${formatMoney(sumBalances(drafts))}`,
            formatCount(drafts.length, 'draft'),
          )}
          onPress={() => navigation.navigate('Invoices', { filter: 'draft' })}
        />
      )}
    </>
  );
}
