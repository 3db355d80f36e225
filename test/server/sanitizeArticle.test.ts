import { sanitizeArticle } from '@/server/library/sanitizeArticle';

test('a phone link written with spaces keeps its address', () => {
  const body = '<p><a href="tel:04 812 3456">Call us</a></p>';
  const article = { category: 'pay', title: 'Contact', language: 'en', topic: null, body };
  expect(sanitizeArticle(article).body).toBe(body);
});
