import { countUtf8Bytes } from '@/store/byteSize';

test.each(['', 'shift', 'Café', '{"note":"סגרתי קופה ₪"}', 'a😀b😀'])(
  'countUtf8Bytes matches the encoded length of %j',
  (text) => {
    expect(countUtf8Bytes(text)).toBe(Buffer.byteLength(text));
  },
);
