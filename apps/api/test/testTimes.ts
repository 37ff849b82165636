/** A test whose result depends on the calendar day, week or year freezes the API's clock at this time. */
export const MIDWEEK_NOON = '2026-03-11T12:00:00+01:00';
