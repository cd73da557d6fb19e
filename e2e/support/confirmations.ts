import type { Phone } from './Phone';

const INTAKE_TESTDATA_DIRECTORY = 'server/internal/intake/testdata';

export const CONFIRMATION_TEXT = `Brightline Closings has assigned you a signing.

File #: BC-770412
Loan #: 5502291187
Product: HELOC
Borrowers: Priya and Arjun Raman
Phone: 512-555-0134
Property: 77 Mesa Verde Ln, Georgetown, TX 78626
Signing location: 2209 Alder Ct, Pflugerville, TX 78660
When: tomorrow at 10:30 AM
Notary fee: $140
Scanbacks due by 4 PM the same day.`;

export async function pasteConfirmation(phone: Phone, text: string) {
  await phone.tap('Add an order');
  await phone.tap('Paste a confirmation');
  await phone.fill('Confirmation', text);
  await phone.tap('Fill in the order');
}

/** path is relative to the server's intake test data, and sourceLabel is the tile that picks it. */
export async function importFile(phone: Phone, sourceLabel: string, path: string) {
  await phone.tap('Add an order');
  await phone.pickFile(`${INTAKE_TESTDATA_DIRECTORY}/${path}`, () => phone.tap(sourceLabel));
}

/** Makes extraction requests wait for a reply that never comes. */
export async function stallExtraction(phone: Phone) {
  await phone.page.route('**/ai/extract', () => {});
}
