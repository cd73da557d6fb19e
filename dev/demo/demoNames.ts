// Invented people, streets and companies. The cities and ZIP codes are real.
import type { ActType, BillingMethod, DocumentType, ExpenseCategory } from '../../src/types/api';

export const HOME_ADDRESS = '11204 Quail Hollow Dr, Austin, TX 78758';
export const GIVEN_NAMES =
  'Ada Emeka Luis Grace Priya Arjun Tom Mei Sam Nora Victor Elena Marcus Ines Walter José Hannah Omar Claire Diego'.split(
    ' ',
  );
export const SURNAMES =
  'Becker Lin Ortiz Harmon Novak Ellis Brandt Shah Chen Ford Ruiz Nguyen O’Brien Castillo Adeyemi Sorensen Park Kowalski Haddad Moreau Ibarra Tanaka'.split(
    ' ',
  );
export const STREETS = [
  'Larkspur Dr',
  'Mesa Verde Ln',
  'Alder Ct',
  'Pecan St',
  'Bluebonnet Trl',
  'Limestone Way',
  'Heron Cv',
];

export const CITIES = [
  { name: 'Round Rock, TX 78664', miles: 12, latitude: 30.5145, longitude: -97.668 },
  { name: 'Cedar Park, TX 78613', miles: 14, latitude: 30.5052, longitude: -97.8203 },
  { name: 'Georgetown, TX 78628', miles: 23, latitude: 30.641, longitude: -97.7511 },
  { name: 'Pflugerville, TX 78660', miles: 8, latitude: 30.4421, longitude: -97.6299 },
  { name: 'Austin, TX 78704', miles: 13, latitude: 30.2428, longitude: -97.7658 },
];

export interface DemoCompany {
  name: string;
  contactName: string;
  billingMethod: BillingMethod;
  termsDays: number;
  feeCents: number;
  daysToPay: number;
}

export const COMPANIES: DemoCompany[] = [
  {
    name: 'Lone Oak Title',
    contactName: 'Gina Trahan',
    billingMethod: 'email',
    termsDays: 15,
    feeCents: 15000,
    daysToPay: 34,
  },
  {
    name: 'Summit Signing',
    contactName: 'Carl Yancey',
    billingMethod: 'email',
    termsDays: 30,
    feeCents: 12500,
    daysToPay: 16,
  },
  {
    name: 'Brightline Closings',
    contactName: 'Paula Reed',
    billingMethod: 'portal',
    termsDays: 30,
    feeCents: 11000,
    daysToPay: 24,
  },
  {
    name: 'Hill Country Escrow',
    contactName: 'Beth Sorrell',
    billingMethod: 'email',
    termsDays: 15,
    feeCents: 17500,
    daysToPay: 6,
  },
];

export const DOCUMENT_TYPES: DocumentType[] = ['refinance', 'refinance', 'purchase', 'seller', 'heloc'];

export const NOTARIZED_DOCUMENTS: { docTitle: string; actType: ActType }[] = [
  { docTitle: 'Deed of Trust', actType: 'acknowledgment' },
  { docTitle: 'Name Affidavit', actType: 'jurat' },
  { docTitle: 'Owner’s Affidavit', actType: 'jurat' },
  { docTitle: 'Compliance Agreement', actType: 'acknowledgment' },
  { docTitle: 'Occupancy Affidavit', actType: 'jurat' },
];

export const MONTHLY_EXPENSES: { category: ExpenseCategory; vendor: string; typicalCents: number }[] = [
  { category: 'printing', vendor: 'Northside Print & Toner', typicalCents: 14000 },
  { category: 'supplies', vendor: 'Capitol Office Supply', typicalCents: 5200 },
  { category: 'postage', vendor: 'Parcel Corner', typicalCents: 3400 },
  { category: 'phone', vendor: 'Prairie Wireless', typicalCents: 4500 },
  { category: 'fees', vendor: 'Directory listing', typicalCents: 6500 },
];
