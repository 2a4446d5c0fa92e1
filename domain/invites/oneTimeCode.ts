/** Omits 0, 1, I, L and O, which look alike. Invite and password reset codes both use it. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const CODE_LENGTH = 8;

/** Accepts a code in any letter case, with spaces or hyphens. */
export function normalizeCode(typedCode: string): string {
  return typedCode.replace(/[\s-]/g, '').toUpperCase();
}

/** Splits a code into two groups of four, for display. */
export function formatCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)} ${code.slice(CODE_LENGTH / 2)}`;
}
