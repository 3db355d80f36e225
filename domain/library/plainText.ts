import { Parser } from 'htmlparser2';

const INLINE_TAGS = new Set(['a', 'b', 'strong', 'i', 'em', 'u', 'span', 'font']);

/** The text of `html` on one line, with entities decoded and a space between blocks. */
export function extractPlainText(html: string): string {
  const fragments: string[] = [];
  const separateBlocks = (tagName: string): void => {
    fragments.push(INLINE_TAGS.has(tagName) ? '' : ' ');
  };
  new Parser({
    ontext: (text) => fragments.push(text),
    onopentagname: separateBlocks,
    onclosetag: separateBlocks,
  }).end(html);
  return fragments.join('').replace(/\s+/g, ' ').trim();
}
