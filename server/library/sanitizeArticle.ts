import { FilterXSS } from 'xss';
import { LIMITS } from '@/domain/limits';
import { type ArticleContent, LINK_SCHEME_PATTERN } from '@/domain/records/article';
import { ApiError } from '@/server/http/apiError';

const BLOCK_TAGS = ['p', 'div', 'h1', 'h2', 'h3', 'ul', 'ol', 'li', 'blockquote'];
const INLINE_TAGS = ['br', 'b', 'strong', 'i', 'em', 'u'];

const htmlFilter = new FilterXSS({
  allowList: {
    ...Object.fromEntries([...BLOCK_TAGS, ...INLINE_TAGS].map((tag) => [tag, []])),
    a: ['href'],
  },
  stripIgnoreTag: true,
  stripIgnoreTagBody: ['script', 'style'],
  // An empty string drops the attribute. Undefined applies the allowlist and default escaping.
  onTagAttr: (_tag, name, value) =>
    name === 'href' && !LINK_SCHEME_PATTERN.test(value) ? '' : undefined,
});

/** Reduces `body` to the allowlist, then checks that it is neither empty nor too large. */
export function sanitizeArticle(content: ArticleContent): ArticleContent {
  const body = htmlFilter.process(content.body).trim();
  if (body === '') {
    throw new ApiError('invalid_request', 'body is empty after sanitising');
  }
  if (Buffer.byteLength(body) > LIMITS.articleBytes) {
    throw new ApiError('payload_too_large', `body exceeds ${LIMITS.articleBytes} bytes`);
  }
  return { ...content, body };
}
