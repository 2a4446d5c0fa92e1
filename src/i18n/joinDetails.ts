/** Joins the present parts of a detail line: "118 g · 7:20 · by Sam". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
