import { type ReactElement, useState } from 'react';

import { useToast } from '../../components/common';
import { Card, IconButton, Sheet, Text } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import type { Confirmation } from '../../store/actions/orderImport';

export function getConfirmationName(confirmation: Confirmation): string {
  return 'file' in confirmation ? confirmation.file.name : 'your text';
}

/** Shows pasted text in a sheet, and opens a file in the system viewer. */
export function ConfirmationButton({ confirmation }: { confirmation: Confirmation }): ReactElement {
  const { files } = useServices();
  const { runAction } = useToast();
  const [isTextShown, setIsTextShown] = useState(false);
  return (
    <>
      <IconButton
        icon="description"
        label="View the confirmation"
        onPress={() =>
          'file' in confirmation
            ? runAction(() => files.openInViewer(confirmation.file))
            : setIsTextShown(true)
        }
      />
      {isTextShown && 'text' in confirmation && (
        <Sheet title="Confirmation" onClose={() => setIsTextShown(false)}>
          <Card>
            <Text selectable>{confirmation.text}</Text>
          </Card>
        </Sheet>
      )}
    </>
  );
}
