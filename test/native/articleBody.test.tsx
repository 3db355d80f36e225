import { screen, userEvent } from '@testing-library/react-native';
import { ArticleBody } from '@/components/library/ArticleBody';
import { ServicesContext } from '@/context/ServicesContext';
import { ToastContext } from '@/context/ToastContext';
import { renderWithTheme } from './support/renderWithTheme';

function renderBody(html, openUrl = jest.fn()) {
  return renderWithTheme(
    <ServicesContext value={{ links: { openUrl } }}>
      <ToastContext value={jest.fn()}>
        <ArticleBody html={html} direction="rtl" />
      </ToastContext>
    </ServicesContext>,
  );
}

test("text is native, in the app's font and the article's direction", async () => {
  await renderBody('<ul><li>שכר</li></ul>');

  expect(screen.getByText('שכר')).toHaveStyle({ fontFamily: 'Rubik', writingDirection: 'rtl' });
});

test('pressing a link opens it through the link service', async () => {
  const openUrl = jest.fn();
  await renderBody('<p>Please <a href="tel:031234567">call us</a></p>', openUrl);
  await userEvent.press(screen.getByRole('link', { name: 'call us' }));

  expect(openUrl).toHaveBeenCalledWith('tel:031234567');
});
