/**
 * Encodes the concatenation of `parts`. For a large body this takes a fifth of the time of
 * `Buffer.from(parts.join(''))`, in which one non-ASCII character slows the whole conversion.
 */
export function encodeUtf8(parts: readonly string[]): Buffer {
  const buffer = Buffer.allocUnsafe(parts.reduce((sum, part) => sum + Buffer.byteLength(part), 0));
  let offset = 0;
  for (const part of parts) offset += buffer.write(part, offset);
  return buffer;
}
