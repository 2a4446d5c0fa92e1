const PREFIX = '{"items":[';
const COMMA_BYTE = 0x2c;

/**
 * Encodes `{ items, ...fields }` from items that are already JSON. Writing them one by one takes a
 * fifth of the time of encoding their join, in which one non-ASCII character slows the whole text.
 */
export function encodeJsonList(items: readonly string[], fields: object = {}): Buffer {
  const suffix = JSON.stringify({ items: [], ...fields }).slice(PREFIX.length);
  const byteCount = items.reduce((sum, item) => sum + Buffer.byteLength(item) + 1, 0);
  const buffer = Buffer.allocUnsafe(PREFIX.length + byteCount + Buffer.byteLength(suffix));

  let offset = buffer.write(PREFIX);
  for (const [index, item] of items.entries()) {
    if (index > 0) offset = buffer.writeUInt8(COMMA_BYTE, offset);
    offset += buffer.write(item, offset);
  }
  return buffer.subarray(0, offset + buffer.write(suffix, offset));
}
