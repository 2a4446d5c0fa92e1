/** Returns a key that is equal for names that differ only in letter case, spacing or punctuation. */
export function toComparisonKey(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\-_.,()]/g, '');
}
