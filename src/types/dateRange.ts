/** Inclusive `YYYY-MM-DD` bounds. `null` leaves that end open. */
export interface DateRange {
  fromDate: string | null;
  toDate: string | null;
}

export const UNBOUNDED_DATE_RANGE: DateRange = { fromDate: null, toDate: null };
