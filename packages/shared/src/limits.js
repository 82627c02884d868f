const MIB = 1024 * 1024;

export const MAX_LENGTH = { name: 120, address: 300, reason: 300, message: 4000 };
export const MAX_UNITS = 10_000;
export const MAX_PRICE_RON = 10_000;
export const MAX_MONTHS = 12;
export const MAX_PLATES = 5;
export const MAX_PASSES = 3;
export const MAX_PASS_HOURS = 72;
export const MAX_TICKET_PHOTOS = 4;
export const ROWS_PER_PAGE = 50;
export const MAX_FILE_BYTES = 10 * MIB;
export const MAX_STATEMENT_BYTES = 5 * MIB;
export const MAX_PICTURE_EDGE = 2048;
