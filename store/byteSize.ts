export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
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
