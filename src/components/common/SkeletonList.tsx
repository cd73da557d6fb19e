import type { ReactElement } from 'react';

import { Box, ListCard, Row } from '../ui';

/** Grey rows that stand in for a list while it loads. */
export function SkeletonList({ label, rowCount = 5 }: { label: string; rowCount?: number }): ReactElement {
  return (
    <Box accessible role="progressbar" aria-label={label}>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} py="m">
            <Box width={40} height={40} borderRadius="input" bg="surfaceMuted" />
            <Box flex={1} gap="s">
              <Box
                width={index % 2 === 0 ? '62%' : '48%'}
                height={12}
                borderRadius="round"
                bg="surfaceMuted"
              />
              <Box width="36%" height={10} borderRadius="round" bg="surfaceMuted" />
            </Box>
          </Row>
        ))}
      </ListCard>
    </Box>
  );
}
