/** Inclusive `YYYY-MM-DD` bounds, in the device's time zone. */
export interface Period {
  firstDate: string;
  lastDate: string;
}

/** UTC timestamps. `startAt` is inclusive and `endAt` is exclusive. */
export interface TimestampRange {
  startAt: string;
  endAt: string;
}
