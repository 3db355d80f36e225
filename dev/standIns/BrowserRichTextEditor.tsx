import { type ReactNode, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Column } from '@/components/common/Layout';
import { EditorToolbar, type TextFormat } from '@/components/native/EditorToolbar';
import { useAppTheme } from '@/context/AppThemeContext';
import { getTextDirection } from '@/locales/textDirection';
import type { RichTextEditorProps } from '@/services/appServices';

type EditCommand = [name: string, value?: string];

/** The same `execCommand` calls that the phone's editor makes inside its WebView. */
const FORMAT_COMMANDS: Record<TextFormat, EditCommand> = {
  bold: ['bold'],
  italic: ['italic'],
  heading2: ['formatBlock', 'h2'],
  paragraph: ['formatBlock', 'p'],
  unorderedList: ['insertUnorderedList'],
  orderedList: ['insertOrderedList'],
};

function getActiveFormats(): string[] {
  return Object.entries(FORMAT_COMMANDS)
    .filter(([, [name, value]]) =>
      value ? document.queryCommandValue(name) === value : document.queryCommandState(name),
    )
    .map(([format]) => format);
}

export function BrowserRichTextEditor({
  label,
  initialHtml,
  language,
  onChange,
  ref,
}: RichTextEditorProps): ReactNode {
  const { colors, scheme } = useAppTheme();
  const editorRef = useRef<HTMLDivElement>(null);
  const selectedRangeRef = useRef<Range>(null);
  const [initialContent] = useState({ __html: initialHtml });
  const [activeFormats, setActiveFormats] = useState<string[]>([]);

  useEffect(() => {
    function saveSelection(): void {
      const selection = document.getSelection();
      if (selection && editorRef.current?.contains(selection.anchorNode)) {
        selectedRangeRef.current = selection.getRangeAt(0).cloneRange();
        setActiveFormats(getActiveFormats());
      }
    }

    document.execCommand('defaultParagraphSeparator', false, 'p');
    document.addEventListener('selectionchange', saveSelection);
    return () => document.removeEventListener('selectionchange', saveSelection);
  }, []);

  function runCommand([name, value]: EditCommand): void {
    const range = selectedRangeRef.current;
    editorRef.current?.focus();
    const selection = document.getSelection();
    if (range) {
      selection?.removeAllRanges();
      selection?.addRange(range);
    } else {
      selection?.modify('move', 'forward', 'documentboundary');
    }
    document.execCommand(name, false, value);
    setActiveFormats(getActiveFormats());
  }

  useImperativeHandle(ref, () => ({ insertText: (text) => runCommand(['insertText', text]) }));

  return (
    <Column gap="xs">
      <EditorToolbar
        activeFormats={activeFormats}
        onApplyFormat={(format) => runCommand(FORMAT_COMMANDS[format])}
        onInsertLink={(url) => runCommand(['createLink', url])}
      />
      <div
        ref={editorRef}
        className="rich-text-input"
        role="textbox"
        aria-label={label}
        aria-multiline
        contentEditable
        dir={getTextDirection(language)}
        dangerouslySetInnerHTML={initialContent}
        onInput={(event) => onChange(event.currentTarget.innerHTML)}
        style={{
          colorScheme: scheme,
          color: colors.text,
          background: colors.field,
          borderColor: colors.border,
          outlineColor: colors.accent,
        }}
      />
    </Column>
  );
}
