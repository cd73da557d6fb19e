import type { ReactElement, ReactNode } from 'react';

import { Box } from './Box';
import { Card } from './Card';
import { Text } from './Text';

export interface TimelineItem {
  id: string;
  title: string;
  detail: string;
  content?: ReactNode;
}

export function Timeline({ items }: { items: readonly TimelineItem[] }): ReactElement {
  return (
    <Card gap="none">
      {items.map((item, index) => {
        const isLast = index === items.length - 1;
        return (
          <Box key={item.id} flexDirection="row" gap="m">
            <Box alignItems="center" pt="xs" gap="xs">
              <Box width={10} height={10} mt="xxs" borderRadius="round" bg="primary" />
              {!isLast && <Box flex={1} width={2} bg="border" />}
            </Box>
            <Box flex={1} pb={isLast ? 'none' : 'm'}>
              <Text variant="bodyStrong">{item.title}</Text>
              <Text variant="caption">{item.detail}</Text>
              {item.content}
            </Box>
          </Box>
        );
      })}
    </Card>
  );
}
