import { hash, verify } from '@node-rs/argon2';

/** The library's defaults are OWASP's: Argon2id with 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  // Keyboards encode an accented letter in different ways.
  return hash(password.normalize('NFKC'));
}

/** Takes as long without `passwordHash`, so that timing does not reveal an unknown email. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
