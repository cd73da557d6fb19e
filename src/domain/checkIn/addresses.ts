import { toSearchText } from '../text';

const ABBREVIATIONS = new Map(
  Object.entries({
    street: 'st',
    avenue: 'ave',
    road: 'rd',
    drive: 'dr',
    lane: 'ln',
    court: 'ct',
    boulevard: 'blvd',
    parkway: 'pkwy',
    suite: 'ste',
    north: 'n',
    south: 's',
    east: 'e',
    west: 'w',
  }),
);

/** Compares two typed addresses, ignoring case, punctuation and common abbreviations. */
export function isSameAddress(first: string, second: string): boolean {
  // Comparing the house numbers first avoids normalizing the address of every trip.
  return (
    first === second ||
    (Object.is(parseInt(first, 10), parseInt(second, 10)) &&
      normalizeAddress(first) === normalizeAddress(second))
  );
}

/** Splits "418 Larkspur Dr, Round Rock, TX" at its first comma or line break. */
export function splitAddress(address: string): { street: string; locality: string } {
  const [street = '', ...otherParts] = address.split(/\s*[,\n]\s*/);
  return { street, locality: otherParts.join(', ') };
}

function normalizeAddress(address: string): string {
  return toSearchText(address.replaceAll(',', ' '))
    .split(/\s+/)
    .map(word => ABBREVIATIONS.get(word) ?? word)
    .join('');
}
