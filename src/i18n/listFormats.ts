import { foldText } from '@/domain/text';

type OptionalText = string | false | null | undefined;

function removeEmptyParts(parts: OptionalText[]): string[] {
  return parts.flatMap((part) => (part ? [part] : []));
}

/** "Beagle · Macho · 4 años" */
export function joinDetails(parts: OptionalText[]): string {
  return removeEmptyParts(parts).join(' · ');
}

/** "Nala, Tom y Kira". Spanish writes "e" instead of "y" before the sound /i/. */
export function joinWithAnd(parts: OptionalText[]): string {
  const texts = removeEmptyParts(parts);
  const lastText = texts.pop() ?? '';
  if (texts.length === 0) return lastText;
  const conjunction = /^h?i(?![aeo])/.test(foldText(lastText)) ? 'e' : 'y';
  return `${texts.join(', ')} ${conjunction} ${lastText}`;
}

/** "Mascotas · 148", or the label alone when there is nothing to count. */
export function appendCount(label: string, count: number | undefined): string {
  return joinDetails([label, !!count && String(count)]);
}
