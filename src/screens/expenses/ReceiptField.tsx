import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { usePhotoPicker, useToast } from '../../components/common';
import { Field } from '../../components/form';
import { Box, Button, IconButton, ListCard, ListRow, Row } from '../../components/ui';
import { useChildRows } from '../../hooks/useStore';
import type { PickedFile } from '../../services/files';
import { AttachmentRow } from '../attachments/AttachmentRow';

interface ReceiptFieldProps {
  /** Undefined for a new expense. */
  expenseId: string | undefined;
  /** The photos that are attached when the form is saved. */
  value: PickedFile[];
  onChange(photos: PickedFile[]): void;
}

/** An expense's saved receipts and its new ones, with the ways to add one. */
export function ReceiptField({ expenseId, value: photos, onChange }: ReceiptFieldProps): ReactElement {
  const pickPhoto = usePhotoPicker();
  const { runAction } = useToast();
  const attachments = useChildRows('attachments', expenseId ?? '');

  function addPhoto(source: 'camera' | 'library'): Promise<void> {
    return runAction(async () => {
      const photo = await pickPhoto(source);
      if (photo) {
        onChange([...photos, photo]);
      }
    });
  }

  return (
    <Field label="Receipt">
      <Box gap="s">
        {attachments.length + photos.length > 0 && (
          <ListCard>
            {attachments.map(attachment => (
              <AttachmentRow key={attachment.id} attachment={attachment} isRemovable />
            ))}
            {photos.map(photo => (
              <NewPhotoRow
                key={photo.uri}
                photo={photo}
                onRemove={() => onChange(photos.filter(other => other !== photo))}
              />
            ))}
          </ListCard>
        )}
        <Row gap="s" flexWrap="wrap">
          <Button
            label="Take photo"
            icon="photo-camera"
            variant="secondary"
            size="small"
            isFlexible
            onPress={() => addPhoto('camera')}
          />
          <Button
            label="Choose photo"
            icon="image"
            variant="secondary"
            size="small"
            isFlexible
            onPress={() => addPhoto('library')}
          />
        </Row>
      </Box>
    </Field>
  );
}

function NewPhotoRow({ photo, onRemove }: { photo: PickedFile; onRemove(): void }): ReactElement {
  return (
    <ListRow
      title={photo.name}
      subtitle="Added when you save"
      leading={<Image aria-hidden source={{ uri: photo.uri }} style={styles.thumbnail} />}
      action={
        <IconButton
          icon="close"
          label={`Remove ${photo.name}`}
          variant="plain"
          color="textSecondary"
          onPress={onRemove}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 56, height: 56, borderRadius: 12 } });
