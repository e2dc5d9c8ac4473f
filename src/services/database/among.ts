/** Ends an SQL condition that a value is in a list, which is bound as one JSON parameter. */
export const AMONG = 'IN (SELECT value FROM json_each(?))';
