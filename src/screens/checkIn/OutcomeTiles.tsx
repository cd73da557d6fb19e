import type { ReactElement } from 'react';

import { Box, CARD_SURFACE, Icon, type IconName, Text, Touchable } from '../../components/ui';
import type { CheckInOutcome } from '../../domain/checkIn/checkInForm';
import { listKeys } from '../../domain/collections';
import { ORDER_STATUS_LABELS } from '../../domain/orders/orderStatus';

const OUTCOME_ICONS: Record<CheckInOutcome, IconName> = {
  completed: 'check-circle',
  rescheduled: 'update',
  no_show: 'person-off',
  cancelled: 'block',
};

interface OutcomeTilesProps {
  value: CheckInOutcome;
  onChange(value: CheckInOutcome): void;
}

export function OutcomeTiles({ value, onChange }: OutcomeTilesProps): ReactElement {
  return (
    <Box role="radiogroup" aria-label="Outcome" flexDirection="row" flexWrap="wrap" gap="s">
      {listKeys(OUTCOME_ICONS).map(outcome => {
        const isSelected = outcome === value;
        const color = isSelected ? 'primary' : 'text';
        return (
          <Touchable
            key={outcome}
            {...CARD_SURFACE}
            role="radio"
            aria-checked={isSelected}
            onPress={() => !isSelected && onChange(outcome)}
            flexDirection="row"
            alignItems="center"
            flexBasis="45%"
            flexGrow={1}
            gap="s"
            minHeight={56}
            pl="m"
            borderWidth={2}
            borderColor={isSelected ? 'primary' : 'border'}
            bg={isSelected ? 'primaryTint' : 'surface'}
          >
            <Icon name={OUTCOME_ICONS[outcome]} size={18} color={color} />
            <Text variant="smallButton" color={color} flexShrink={1} numberOfLines={1} adjustsFontSizeToFit>
              {ORDER_STATUS_LABELS[outcome]}
            </Text>
          </Touchable>
        );
      })}
    </Box>
  );
}
