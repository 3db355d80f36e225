/** Encodes only the non-ASCII characters, so that a save does not copy its whole JSON again. */
export function countUtf8Bytes(text: string): number {
  const nonAsciiText = text.replace(/[\0-\x7F]+/g, '');
  return text.length - nonAsciiText.length + new TextEncoder().encode(nonAsciiText).length;
}

/** The longest prefix of `items` whose JSON array fits in `maxBytes`. */
export function takeWithinBytes<Item>(items: Item[], maxBytes: number): Item[] {
  let byteCount = '['.length;
  const overflowIndex = items.findIndex((item) => {
    byteCount += countUtf8Bytes(JSON.stringify(item)) + ','.length;
    return byteCount > maxBytes;
  });
  return overflowIndex === -1 ? items : items.slice(0, overflowIndex);
}
