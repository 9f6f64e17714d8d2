/** Lengths in Unicode code points. */
export const MIN_TITLE_LENGTH = 3;
export const MAX_NAME_LENGTH = 120;
export const MAX_SHORT_TEXT_LENGTH = 500;
export const MAX_LONG_TEXT_LENGTH = 10_000;
export const MAX_REPORT_BODY_LENGTH = 60_000;
export const MIN_PASSWORD_LENGTH = 10;

export const MAX_QUANTITY = 99_999;
export const MAX_UNIT_VALUE_CENTS = 10_000_000_000;
export const MAX_PHOTO_NUMBER = 1_000_000;

/** The most photos, documents, parties, visits or inventory items that one mutation lists. */
export const MAX_LIST_LENGTH = 2_000;
