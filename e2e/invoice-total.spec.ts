import { test } from './support/fixtures';

test('lines of 125 and 25 with 15-day terms on March 1 total 150.00, due March 16', async ({
  account,
  openPhone,
}) => {
  const phone = await openPhone({ session: account.session, time: new Date(2027, 2, 1, 10) });
  await phone.openMenuItem('Invoices');
  await phone.tap('New invoice');
  await phone.pickNewCompany('Lone Oak Title');

  await phone.fill('Terms', '15');
  await phone.fill('Description', 'Refinance signing');
  await phone.fill('Unit price', '125');
  await phone.tap('Add a line');
  await phone.fill('Description', 'Printing');
  await phone.fill('Unit price', '25');
  await phone.tap('Save invoice · $150.00');

  await phone.expectText('INV-0001', '$150.00', 'Issued Mar 1 · Due Mar 16');
});
