import type { DocumentType, Order } from '../../types/api';
import { FIELD_LIMITS } from '../../types/fieldLimits';

export const MAX_ACT_COUNT = FIELD_LIMITS.OrderEvent.actCount;
const SAMPLE_SIZE = 5;

const SIGNING_NOUNS: Record<DocumentType, string> = {
  refinance: 'a refinance',
  heloc: 'a HELOC',
  purchase: 'a purchase',
  seller: 'a seller package',
  reverse_mortgage: 'a reverse mortgage',
  loan_modification: 'a loan modification',
  general: 'general notary work',
};

export interface PastSigning {
  signerCount: number;
  actCount: number;
}

export function countSigners({ signerNames }: Order): number {
  return Math.max(1, signerNames.length);
}

/**
 * Returns the median act count of the latest pastSignings with signerCount signers.
 * Without such a signing it scales the others, and without any it returns null.
 * pastSignings come latest first, and are read only until the sample is full.
 */
export function getUsualActCount(pastSignings: Iterable<PastSigning>, signerCount: number): number | null {
  const matchingSignings: PastSigning[] = [];
  const otherSignings: PastSigning[] = [];
  for (const signing of pastSignings) {
    (signing.signerCount === signerCount ? matchingSignings : otherSignings).push(signing);
    if (matchingSignings.length === SAMPLE_SIZE) {
      break;
    }
  }
  const actCounts = (matchingSignings.length > 0 ? matchingSignings : otherSignings.slice(0, SAMPLE_SIZE))
    .map(signing => Math.round((signing.actCount / signing.signerCount) * signerCount))
    .sort((a, b) => a - b);
  return actCounts[Math.floor((actCounts.length - 1) / 2)] ?? null;
}

/** Returns how many drafts to create, and where that number came from. */
export function suggestActs(
  order: Order,
  usualActCount: number | null,
  journalActCount: number,
): { actCount: number; source: string } {
  const totalCount = Math.min(usualActCount ?? countSigners(order), MAX_ACT_COUNT);
  const actCount = Math.max(0, totalCount - journalActCount);
  if (journalActCount > 0) {
    const usualPart = usualActCount === null ? '' : `, of a usual ${usualActCount}`;
    return { actCount, source: `${journalActCount} already in the journal${usualPart}` };
  }
  return {
    actCount,
    source: usualActCount === null ? 'One for each signer' : `Your usual for ${SIGNING_NOUNS[order.docType]}`,
  };
}

/** Returns the signer of each new act, which goes to whoever has the fewest. */
export function assignActSigners(
  order: Order,
  actCount: number,
  journalSignerNames: readonly string[],
): string[] {
  const signerNames = order.signerNames.length > 0 ? order.signerNames : [''];
  const assignedNames = [...journalSignerNames];
  const countActs = (signerName: string): number => assignedNames.filter(name => name === signerName).length;
  for (let index = 0; index < actCount; index += 1) {
    assignedNames.push(
      signerNames.reduce((fewest, name) => (countActs(name) < countActs(fewest) ? name : fewest)),
    );
  }
  return assignedNames.slice(journalSignerNames.length);
}
