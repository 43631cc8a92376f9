/** "0 4 8 1": a screen reader would speak "0481" as one number and drop its zero. */
export function spellCode(code: string): string {
  return code.split('').join(' ');
}
