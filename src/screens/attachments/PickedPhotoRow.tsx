import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { IconButton, ListRow } from '../../components/ui';
import { useTemporaryFile } from '../../hooks/useTemporaryFile';
import type { PickedFile } from '../../services/files';

/** A photo in a form that is not saved yet. Its temporary file is removed with the row. */
export function PickedPhotoRow({ photo, onRemove }: { photo: PickedFile; onRemove(): void }): ReactElement {
  useTemporaryFile(photo);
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
