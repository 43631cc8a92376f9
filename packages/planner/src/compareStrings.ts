/** Orders by code unit. `localeCompare` depends on the device's locale and is slow on Hermes. */
export function compareStrings(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}
