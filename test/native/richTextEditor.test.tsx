import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Commands } from 'react-native-webview/lib/RNCWebViewNativeComponent';
import { nativeComponents } from '@/components/native/nativeComponents';
import { renderWithTheme } from './support/renderWithTheme';

const { RichTextEditor } = nativeComponents;
const props = { label: 'Text', initialHtml: '<p>Pay</p>', language: 'en', onChange: jest.fn() };
const postMessage = jest.spyOn(Commands, 'postMessage').mockImplementation();
jest.spyOn(Commands, 'requestFocus').mockImplementation();

const getWebView = () => screen.UNSAFE_getByType('RNCWebView');
const getPageHtml = () => getWebView().props.newSource.html;
const getEditorCommands = () => postMessage.mock.calls.map(([, json]) => JSON.parse(json));
const pressButton = (name: string) => fireEventAsync.press(screen.getByRole('button', { name }));

function finishLoading() {
  return fireEventAsync(getWebView(), 'loadingFinish', { nativeEvent: { url: 'about:blank' } });
}

function sendFromPage(type: string, data: unknown) {
  return fireEventAsync(getWebView(), 'message', {
    nativeEvent: { data: JSON.stringify({ type, data }) },
  });
}

async function submitLink(url: string) {
  await pressButton('Link');
  await fireEventAsync.changeText(screen.getByLabelText('Link address'), url);
  await pressButton('Add link');
}

test('the page receives the initial HTML once it has loaded', async () => {
  await renderWithTheme(<RichTextEditor {...props} />);
  await finishLoading();
  expect(getEditorCommands()).toContainEqual({
    type: 'content',
    name: 'setHtml',
    data: '<p>Pay</p>',
  });
});

test('an edit in the page reaches onChange', async () => {
  await renderWithTheme(<RichTextEditor {...props} />);
  await sendFromPage('CONTENT_CHANGE', '<p>Pay day</p>');
  expect(props.onChange).toHaveBeenCalledWith('<p>Pay day</p>');
});

test.each(['Bold', 'Italic', 'Heading', 'Normal text', 'Bulleted list', 'Numbered list'])(
  '%s sends a command that the page implements',
  async (buttonName) => {
    await renderWithTheme(<RichTextEditor {...props} />);
    await pressButton(buttonName);
    const [command] = getEditorCommands();
    expect(command.name).toBe('result');
    expect(getPageHtml()).toContain(` ${command.type}: {`);
  },
);

test('the toolbar marks the formats at the cursor', async () => {
  await renderWithTheme(<RichTextEditor {...props} />);
  await finishLoading();
  await sendFromPage('SELECTION_CHANGE', ['bold']);
  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName('Bold');
});

test('a tel: link is inserted as typed', async () => {
  await renderWithTheme(<RichTextEditor {...props} />);
  await submitLink(' tel:1121 ');
  expect(getEditorCommands()).toEqual([
    { type: 'link', name: 'result', data: { title: '', url: 'tel:1121' } },
  ]);
});

test('a javascript: link is refused beside its field', async () => {
  await renderWithTheme(<RichTextEditor {...props} />);
  await submitLink('javascript:alert(1)');
  expect(screen.getByRole('alert')).toHaveTextContent(/Start with https/);
  expect(getEditorCommands()).toEqual([]);
});

test('insertText focuses the page before inserting', async () => {
  const ref = createRef();
  await renderWithTheme(<RichTextEditor {...props} ref={ref} />);
  await act(async () => ref.current.insertText('₪30'));
  expect(getEditorCommands()).toEqual([
    { type: 'content', name: 'focus' },
    { type: 'text', name: 'result', data: '₪30' },
  ]);
});

test('a Hebrew text is edited right to left', async () => {
  await renderWithTheme(<RichTextEditor {...props} language="he" />);
  expect(getPageHtml()).toContain('direction: rtl');
});

test("changing the text's language keeps the edits", async () => {
  await renderWithTheme(<RichTextEditor {...props} />);
  await sendFromPage('CONTENT_CHANGE', '<p>שכר</p>');
  await screen.rerenderAsync(<RichTextEditor {...props} language="he" />);
  await finishLoading();
  expect(getEditorCommands()).toContainEqual({
    type: 'content',
    name: 'setHtml',
    data: '<p>שכר</p>',
  });
});
