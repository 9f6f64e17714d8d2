type Detail = string | number | false | null | undefined;

/** "Kitchen · 09:02". Omits each falsy detail, including a count of 0. */
export function joinDetails(details: Detail[]): string {
  return details.filter(Boolean).join(' · ');
}
