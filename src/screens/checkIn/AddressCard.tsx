import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useContactActions } from '../../components/common';
import { Box, Button, Card, Row, Text } from '../../components/ui';
import { splitAddress } from '../../domain/checkIn/addresses';
import { useServices } from '../../hooks/useServices';
import type { Order } from '../../types/api';
import { RouteIllustration } from './RouteIllustration';

const MAP_HEIGHT = 132;

export function AddressCard({ order }: { order: Order }): ReactElement {
  const navigation = useNavigation();
  const { openDirections } = useContactActions();
  const { street, locality } = splitAddress(order.address);
  return (
    <Card p="none" gap="none" overflow="hidden">
      <Box height={MAP_HEIGHT} bg="primaryTint">
        <SigningMap order={order} />
        {order.estimatedMiles !== null && (
          <Box position="absolute" top={8} left={8} px="m" py="xs" borderRadius="round" bg="surface">
            <Text variant="captionStrong">About {Math.ceil(order.estimatedMiles)} mi from home</Text>
          </Box>
        )}
      </Box>
      <Row px="l" py="m" flexWrap="wrap">
        <Box flexGrow={100} flexBasis={160}>
          <Text variant="bodyStrong" selectable>
            {order.address === '' ? 'No address yet' : street}
          </Text>
          {locality !== '' && (
            <Text variant="caption" selectable>
              {locality}
            </Text>
          )}
        </Box>
        {order.address === '' ? (
          <Button
            label="Add address"
            variant="tinted"
            size="small"
            isFlexible
            onPress={() => navigation.navigate('OrderForm', { orderId: order.id })}
          />
        ) : (
          <Button
            label="Directions"
            icon="directions"
            size="small"
            isFlexible
            onPress={() => openDirections(order.address)}
          />
        )}
      </Row>
    </Card>
  );
}

/** Asks for the agent's position only when there is a map to show it on. */
function SigningMap({ order: { latitude, longitude } }: { order: Order }): ReactElement {
  const { AreaMap, location } = useServices();
  const hasMap = AreaMap !== null && latitude !== null && longitude !== null;
  const { data: position = null } = useQuery({
    queryKey: ['position'],
    queryFn: () => location.getPosition(),
    enabled: hasMap,
  });
  return hasMap ? <AreaMap area={{ latitude, longitude }} position={position} /> : <RouteIllustration />;
}
