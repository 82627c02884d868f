export const systemClock = { now: () => new Date() };

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// A query that reads the clock takes it as its first parameter, so SQL fragments can share it.
export const NOW = '$1::timestamptz';
export const TODAY = '(select romanian_date($1))';
