import { hash, randomBytes, randomInt } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH } from '../../../../domain/invites/oneTimeCode.ts';

const TOKEN_BYTE_COUNT = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** Returns a code short enough to type. Whatever checks it must limit the attempts. */
export function generateCode(): string {
  const pickCharacter = () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  return Array.from({ length: CODE_LENGTH }, pickCharacter).join('');
}

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}
