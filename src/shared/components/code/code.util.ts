/** Separates the characters, so that a screen reader does not read "4821" as one number. */
export function spellCode(code: string): string {
  return [...code].join(' ');
}
