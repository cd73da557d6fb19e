import { type ReactElement, useState } from 'react';

import { Field, type FieldBinding } from '../../components/form';
import { Box, Button, Row } from '../../components/ui';
import { SignatureImage } from './SignatureImage';
import { SignatureSheet } from './SignatureSheet';

interface SignatureFieldProps extends FieldBinding<string | null> {
  signerName: string;
  isRequired: boolean;
}

export function SignatureField({
  signerName,
  isRequired,
  value,
  onChange,
}: SignatureFieldProps): ReactElement {
  const [isSigning, setIsSigning] = useState(false);
  return (
    <Field
      label="Signature"
      hint={isRequired && value === null ? 'You answered that the signer must sign the entry.' : undefined}
    >
      {value === null ? (
        <Button
          label="Hand over to sign"
          icon="draw"
          variant="tinted"
          size="small"
          onPress={() => setIsSigning(true)}
        />
      ) : (
        <Row justifyContent="space-between">
          <Box width={144}>
            <SignatureImage path={value} />
          </Box>
          <Button
            label="Remove"
            accessibilityLabel="Remove the signature"
            variant="secondary"
            size="small"
            onPress={() => onChange(null)}
          />
        </Row>
      )}
      {isSigning && (
        <SignatureSheet signerName={signerName} onSign={onChange} onClose={() => setIsSigning(false)} />
      )}
    </Field>
  );
}
