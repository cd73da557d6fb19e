import type { ReactElement } from 'react';

import { usePhotoPicker, useToast } from '../../components/common';
import {
  type ActionTileProps,
  Box,
  CARD_SURFACE,
  Columns,
  FeatureCard,
  Icon,
  IconTile,
  Row,
  Screen,
  Text,
  Touchable,
} from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import type { PickedFile } from '../../services/files';
import type { ScreenProps } from '../../types/navigation';

export function NewOrderScreen({ navigation }: ScreenProps<'NewOrder'>): ReactElement {
  const { pickers } = useServices();
  const pickPhoto = usePhotoPicker();
  const { runAction } = useToast();

  function importFile(pickFile: () => Promise<PickedFile | null>): Promise<void> {
    return runAction(async () => {
      const file = await pickFile();
      if (file) {
        navigation.navigate('ReadConfirmation', { confirmation: { file } });
      }
    });
  }

  return (
    <Screen title="New order" navigationButton="close">
      <Touchable aria-label="Paste a confirmation" onPress={() => navigation.navigate('PasteConfirmation')}>
        <FeatureCard flexDirection="row" alignItems="center" minHeight={80}>
          <Icon name="content-paste" size={30} color="featureAccent" />
          <Box flex={1}>
            <Text variant="heading" color="onFeature">
              Paste a confirmation
            </Text>
            <Text variant="caption" color="onFeatureSecondary">
              An email or a text. We fill in the rest.
            </Text>
          </Box>
        </FeatureCard>
      </Touchable>
      <Columns>
        <SourceTile
          label="Pick a PDF"
          detail="Or a saved email"
          icon="picture-as-pdf"
          tone="danger"
          onPress={() => importFile(() => pickers.pickDocument(['pdf', 'email']))}
        />
        <SourceTile
          label="Screenshot"
          detail="From your photos"
          icon="image"
          tone="purple"
          onPress={() => importFile(() => pickPhoto('library'))}
        />
      </Columns>
      <Columns>
        <SourceTile
          label="Take a photo"
          detail="Of a printed order"
          icon="photo-camera"
          tone="info"
          onPress={() => importFile(() => pickPhoto('camera'))}
        />
        <SourceTile
          label="Type it in"
          detail="Works offline"
          icon="edit"
          tone="primary"
          onPress={() => navigation.replace('OrderForm', {})}
        />
      </Columns>
      <Row gap="s" justifyContent="center" pt="s">
        <Icon name="lock" size={16} color="textSecondary" />
        <Text variant="caption" flexShrink={1}>
          Nothing is saved until you confirm it.
        </Text>
      </Row>
    </Screen>
  );
}

function SourceTile({
  label,
  detail,
  icon,
  tone,
  onPress,
}: ActionTileProps & { detail: string }): ReactElement {
  return (
    <Touchable
      {...CARD_SURFACE}
      aria-label={label}
      accessibilityHint={detail}
      flexGrow={1}
      gap="xl"
      p="l"
      onPress={() => onPress()}
    >
      <IconTile name={icon} tone={tone} />
      <Box>
        <Text variant="button">{label}</Text>
        <Text variant="caption">{detail}</Text>
      </Box>
    </Touchable>
  );
}
