import { compactDecrypt, CompactEncrypt } from 'jose';

export function encryptToken(token: string, key: Uint8Array): Promise<string> {
  return new CompactEncrypt(Buffer.from(token))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(key);
}

export async function decryptToken(encryptedToken: string, key: Uint8Array): Promise<string> {
  const { plaintext } = await compactDecrypt(encryptedToken, key);
  return Buffer.from(plaintext).toString();
}
