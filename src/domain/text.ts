/** Lowercases `text`, removes its accents and collapses its whitespace. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Byte order of the result is Spanish alphabetical order: `~` puts ñ between n and o. */
export function buildSortKey(name: string): string {
  return foldText(name.normalize('NFC').replace(/ñ/gi, 'n~'));
}

/** Removes the separators between digits, so a phone or microchip matches however it is typed. */
function joinDigitGroups(text: string): string {
  return text.replace(/[+()]/g, '').replace(/(\d)[\s.-]+(?=\d)/g, '$1');
}

export function buildSearchText(values: (string | null)[]): string {
  return values.flatMap((value) => (value ? [joinDigitGroups(foldText(value))] : [])).join(' ');
}

export function splitSearchTerms(query: string): string[] {
  return buildSearchText([query]).split(' ').filter(Boolean);
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

const MAX_FILE_NAME_PART_LENGTH = 40;

/** Keeps only Latin letters and digits, which every file system and app accepts. */
export function buildFileName(parts: string[], extension: string): string {
  const words = parts.flatMap(
    (part) => part.slice(0, MAX_FILE_NAME_PART_LENGTH).match(/[a-z\dà-öø-ÿ]+/gi) ?? [],
  );
  return `${words.join('-')}.${extension}`;
}
