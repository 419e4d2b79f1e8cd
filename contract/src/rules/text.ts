const DIGIT_PATTERN = /\p{Nd}/u;

/** Returns the length that text limits apply to: code points after trimming. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

/** Replaces the decimal digits of every script with ASCII digits. */
export function normalizeDigits(text: string): string {
  return Array.from(text, (character) => {
    if (!DIGIT_PATTERN.test(character)) return character;
    // Unicode encodes each script's digits as a contiguous run from 0 to 9.
    const codePoint = character.codePointAt(0) ?? 0;
    let offset = 0;
    while (DIGIT_PATTERN.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
    return String(offset % 10);
  }).join('');
}
