import { collapseWhitespace } from '../text';

const SUFFIX_PATTERN = /^(jr|sr|ii|iii|iv|esq|md|phd)\.?$/i;

/** Splits typed names such as "Ada & Emeka Okafor, Tom Becker, Jr." into one full name for each signer. */
export function parseSignerNames(text: string): string[] {
  const names: string[] = [];
  for (const segment of text.split(/[,;\n]/)) {
    const parts = segment
      .split(/&|(?:^|\s)and\s/i)
      .map(collapseWhitespace)
      .filter(Boolean);
    const lastPart = parts.at(-1) ?? '';
    for (const part of parts) {
      if (SUFFIX_PATTERN.test(part) && names.length > 0) {
        names.push(`${names.pop()} ${part}`);
      } else if (!part.includes(' ') && lastPart.includes(' ')) {
        names.push(`${part} ${getSurname(lastPart)}`);
      } else {
        names.push(part);
      }
    }
  }
  return names;
}

/** Formats as "Ada & Emeka Okafor" for two signers with one surname, and as a list otherwise. */
export function formatSignerNames(names: readonly string[]): string {
  const [first, second] = names;
  if (first === undefined) {
    return 'Signer not named';
  }
  if (names.length === 2 && second !== undefined) {
    const sharedEnding = ` ${getSurname(second)}`;
    return `${first.endsWith(sharedEnding) ? first.slice(0, -sharedEnding.length) : first} & ${second}`;
  }
  return names.join(', ');
}

/** Returns the name by which an agent refers to a signing: the first signer's surname. */
export function getSigningName(names: readonly string[]): string {
  return names[0] === undefined ? 'Unnamed signer' : getSurname(names[0]);
}

function getSurname(name: string): string {
  const words = name.split(' ').filter(word => !SUFFIX_PATTERN.test(word));
  return words.at(-1) ?? name;
}
