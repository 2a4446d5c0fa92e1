/** Counts the insertions, deletions, substitutions and adjacent transpositions between two words. */
export function calculateEditDistance(source: string, target: string): number {
  let secondLastRow: number[] = [];
  let lastRow = Array.from({ length: target.length + 1 }, (_, column) => column);
  for (let row = 1; row <= source.length; row += 1) {
    const distances = [row];
    for (let column = 1; column <= target.length; column += 1) {
      const isTransposition =
        source[row - 1] === target[column - 2] && source[row - 2] === target[column - 1];
      distances[column] = Math.min(
        (lastRow[column] ?? Infinity) + 1,
        (distances[column - 1] ?? Infinity) + 1,
        (lastRow[column - 1] ?? Infinity) + (source[row - 1] === target[column - 1] ? 0 : 1),
        isTransposition ? (secondLastRow[column - 2] ?? Infinity) + 1 : Infinity,
      );
    }
    [secondLastRow, lastRow] = [lastRow, distances];
  }
  return lastRow[target.length] ?? Infinity;
}

/** Sets one bit per distinct letter of `word`. */
export function createLetterBits(word: string): number {
  return [...word].reduce((bits, letter) => bits | (1 << (letter.charCodeAt(0) % 32)), 0);
}

/** A fast lower bound: an edit removes at most one distinct letter, and adds at most one. */
export function canBeWithinDistance(
  firstBits: number,
  secondBits: number,
  distance: number,
): boolean {
  let removedBits = firstBits & ~secondBits;
  let addedBits = secondBits & ~firstBits;
  for (let edit = 0; edit < distance; edit += 1) {
    removedBits &= removedBits - 1;
    addedBits &= addedBits - 1;
  }
  return removedBits === 0 && addedBits === 0;
}
