import type { ReactElement } from 'react';

import { formatDate } from '../../domain/dates';
import type { CalendarDate, Instant } from '../../types/records';
import { Box } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';

/** A month and a day at the start of a row, or a clock when there is no date. */
export function DateTile({ date }: { date: CalendarDate | Instant | null }): ReactElement {
  return (
    <Box
      width={44}
      height={48}
      borderRadius="input"
      bg="surfaceMuted"
      alignItems="center"
      justifyContent="center"
    >
      {date === null ? (
        <Icon name="schedule" color="textSecondary" />
      ) : (
        <>
          <Text variant="label" allowFontScaling={false}>
            {formatDate(date, 'MMM')}
          </Text>
          <Text variant="heading" lineHeight={20} allowFontScaling={false}>
            {formatDate(date, 'd')}
          </Text>
        </>
      )}
    </Box>
  );
}
