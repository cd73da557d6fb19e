import { type ReactElement, useState } from 'react';

import { TextField } from '../../components/form';
import { Banner, Button, Columns, ListCard } from '../../components/ui';
import { isIdDocument, isIdExpired } from '../../domain/journal/entryFields';
import type { IdDigitsMode, SignerFormValues } from '../../domain/journal/entryForm';
import { formatTypedDate, parseTypedDate } from '../../domain/journal/typedDate';
import { useAppSelector } from '../../hooks/useStore';
import { selectHomeStateRequirements } from '../../store/selectors/journalRequirements';
import type { CalendarDate } from '../../types/records';
import type { FieldGroup } from './fieldGroup';
import { IdTypeField } from './IdTypeField';
import { RequirementQuestion } from './RequirementQuestion';
import { SignatureField } from './SignatureField';
import { TypedDateField } from './TypedDateField';

interface SignerFieldsProps extends FieldGroup<SignerFormValues> {
  idDigitsMode: IdDigitsMode;
  performedOn: CalendarDate;
}

/** One signer's name, ID and signature, shaped by the user's answers about their state. */
export function SignerFields({
  values,
  bindField,
  idDigitsMode,
  performedOn,
}: SignerFieldsProps): ReactElement {
  const requirements = useAppSelector(selectHomeStateRequirements);
  const [showsOptionalFields, setShowsOptionalFields] = useState(
    Boolean(values.signerAddress || values.idIssuedOn || values.signature),
  );
  const [hadPaperReference] = useState(values.paperReference !== '');
  const hasIdDocument = isIdDocument(values.idType);
  const idExpiresOn = parseTypedDate(values.idExpiresOn);
  const isSignatureRequired = requirements.signatureRequired === 'yes';
  return (
    <>
      <TextField label="Signer’s name" kind="name" {...bindField('signerName')} />
      <IdTypeField {...bindField('idType')} />
      {hasIdDocument && (
        <>
          {requirements.idDigitsAllowed === 'unanswered' && (
            <ListCard>
              <RequirementQuestion field="idDigitsAllowed" />
            </ListCard>
          )}
          <Columns>
            {idDigitsMode !== 'omitted' && (
              <TextField label="ID last 4" kind="code" {...bindField('idLast4')} />
            )}
            <TypedDateField label="ID expires" {...bindField('idExpiresOn')} />
          </Columns>
          {isIdExpired(idExpiresOn, performedOn) && (
            <Banner
              tone="danger"
              icon="event-busy"
              title={`This ID expired on ${formatTypedDate(idExpiresOn)}`}
              message="Check whether your state lets you accept it."
            />
          )}
          {showsOptionalFields && <TypedDateField label="ID issued" {...bindField('idIssuedOn')} />}
        </>
      )}
      {showsOptionalFields && (
        <TextField label="Signer’s address" kind="address" {...bindField('signerAddress')} />
      )}
      {(requirements.electronicOnlyAllowed === 'no' || hadPaperReference || values.paperReference !== '') && (
        <TextField
          label="Book, page and line"
          placeholder="Where it is in your paper book"
          {...bindField('paperReference')}
        />
      )}
      {(isSignatureRequired || showsOptionalFields || values.signature !== null) && (
        <SignatureField
          signerName={values.signerName}
          isRequired={isSignatureRequired}
          {...bindField('signature')}
        />
      )}
      {requirements.thumbprintRequired === 'yes' && (
        <Banner
          tone="info"
          icon="fingerprint"
          title="Take the thumbprint on paper"
          message="Inkroute stores no fingerprints."
        />
      )}
      {!showsOptionalFields && (
        <Button
          label={isSignatureRequired ? 'Address, ID issue date' : 'Signature, address, ID issue date'}
          icon="add"
          variant="plain"
          size="small"
          onPress={() => setShowsOptionalFields(true)}
        />
      )}
    </>
  );
}
