/** Returns SQL that formats a `timestamptz` column as an `Instant`. */
export function formatInstantSql(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
