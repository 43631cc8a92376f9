type Detail = string | false | null | undefined;

/** "2 stops · 25 min". Absent details are left out. */
export function joinDetails(...details: Detail[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Joins with commas, which screen readers speak as pauses. */
export function joinSpokenDetails(...details: Detail[]): string {
  return details.filter(Boolean).join(', ');
}
