import type { ReactElement } from 'react';

import { type FieldBinding, FieldError, type Form, TextField } from '../../components/form';
import {
  Amount,
  Button,
  Card,
  Columns,
  DateTile,
  IconButton,
  ListCard,
  ListRow,
  Row,
  Section,
  Text,
} from '../../components/ui';
import {
  addChargeLine,
  createBlankLine,
  type InvoiceFormValues,
  type LineFormValues,
  listAddableCharges,
  removeLine,
  sumLineFormValues,
} from '../../domain/invoices/invoiceForm';
import { buildChargeLine } from '../../domain/invoices/newInvoice';
import { formatMoney } from '../../domain/money';
import type { Charge } from '../../domain/orders/orderSummary';
import { formatSignerNames } from '../../domain/orders/signerNames';
import { joinDetails } from '../../domain/text';

/** The lines of an invoice, and the company's other uninvoiced charges to add. */
export function InvoiceLineFields({
  form,
  charges,
}: {
  form: Form<InvoiceFormValues>;
  charges: readonly Charge[];
}): ReactElement {
  const { lines } = form.values;
  const addableCharges = listAddableCharges(form.values, charges);
  return (
    <Section title="Lines">
      {lines.map((line, index) => (
        <LineCard key={line.key} form={form} line={line} index={index} />
      ))}
      <FieldError message={form.getError('lines')} />
      <Button
        label="Add a line"
        icon="add"
        variant="tinted"
        size="small"
        onPress={() => form.setValues({ lines: [...lines, createBlankLine()] })}
      />
      {addableCharges.length > 0 && (
        <>
          <Text variant="label">Not invoiced yet</Text>
          <ListCard>
            {addableCharges.map(charge => (
              <ChargeRow
                key={charge.id}
                charge={charge}
                onAdd={() => form.setValues(addChargeLine(form.values, charge))}
              />
            ))}
          </ListCard>
        </>
      )}
    </Section>
  );
}

function ChargeRow({ charge, onAdd }: { charge: Charge; onAdd(): void }): ReactElement {
  const line = buildChargeLine(charge);
  const signerNames = formatSignerNames(line.signerNames);
  return (
    <ListRow
      title={signerNames}
      subtitle={joinDetails(line.description, formatMoney(line.unitPriceCents))}
      leading={<DateTile date={line.serviceDate} />}
      action={
        <Button
          label="Add"
          accessibilityLabel={`Add ${signerNames}`}
          variant="tinted"
          size="small"
          onPress={onAdd}
        />
      }
    />
  );
}

function LineCard({
  form,
  line,
  index,
}: {
  form: Form<InvoiceFormValues>;
  line: LineFormValues;
  index: number;
}): ReactElement {
  const { lines } = form.values;
  const lineName = `Line ${index + 1}`;

  function bindLineField(name: 'description' | 'quantity' | 'unitPrice'): FieldBinding<string> {
    return {
      value: line[name],
      error: form.getError(`lines.${index}.${name}`),
      onChange: value =>
        form.setValues({ lines: lines.map(other => (other === line ? { ...line, [name]: value } : other)) }),
    };
  }

  return (
    <Card role="group" aria-label={lineName} pt="xs" gap="s">
      <Row gap="xs">
        <Text variant="bodyStrong" flex={1}>
          {line.link.orderId
            ? joinDetails(formatSignerNames(line.link.signerNames), line.link.fileNumber)
            : lineName}
        </Text>
        <Amount>{formatMoney(sumLineFormValues([line]))}</Amount>
        <IconButton
          icon="delete-outline"
          label={`Remove ${lineName}`}
          variant="plain"
          color="textSecondary"
          onPress={() => form.setValues(removeLine(form.values, line))}
        />
      </Row>
      <TextField label="Description" {...bindLineField('description')} />
      <Columns>
        <TextField label="Quantity" kind="decimal" {...bindLineField('quantity')} />
        <TextField label="Unit price" kind="money" {...bindLineField('unitPrice')} />
      </Columns>
    </Card>
  );
}
