import { createArticleFormSchema } from '@/components/library/articleFormSchema';
import { createI18n } from '@/locales/createI18n';

const schema = createArticleFormSchema(createI18n('en').t);

function listErrors(changes) {
  const article = { category: 'pay', title: 'Why?', body: '<p>{{minWage16}}</p>', ...changes };
  return schema.safeParse(article).error?.issues.map(({ message }) => message) ?? [];
}

test('an article with a known placeholder is accepted', () => {
  expect(listErrors({})).toEqual([]);
});

test('a body of empty paragraphs is refused', () => {
  expect(listErrors({ body: '<p><br></p><p>&nbsp;</p>' })).toEqual(['Fill this in.']);
});

test('the size limit counts bytes, not characters', () => {
  expect(listErrors({ body: 'א'.repeat(25_001) })).toEqual([expect.stringContaining('too long')]);
});

test('a placeholder in the title is refused', () => {
  expect(listErrors({ title: 'Is it {{minWage16}}?' })).toEqual([
    expect.stringContaining('only in the text'),
  ]);
});
