/** The word that a user types before an account or a profile is deleted. */
export const DELETION_CONFIRMATION = 'DELETE';

export function isDeletionConfirmed(typedText: string): boolean {
  return typedText.trim().toUpperCase() === DELETION_CONFIRMATION;
}
