import { type ReactNode, use, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RichEditor } from 'react-native-pell-rich-editor';
import { useAppTheme } from '@/context/AppThemeContext';
import { ScreenScrollContext } from '@/context/ScreenScrollContext';
import { getTextDirection } from '@/locales/textDirection';
import type { RichTextEditorProps } from '@/services/appServices';
import { CORNER_RADIUS, SPACING } from '@/theme/metrics';
import { EditorToolbar, type TextFormat } from './EditorToolbar';

/** Missing from the library's types. By default it prefixes `tel:` links with `https://`. */
const UNTYPED_EDITOR_PROPS = { defaultHttps: false };

export function PellRichTextEditor({
  label,
  initialHtml,
  language,
  onChange,
  ref,
}: RichTextEditorProps): ReactNode {
  const { colors } = useAppTheme();
  const editorRef = useRef<RichEditor>(null);
  const containerRef = useRef<View>(null);
  const scrollToView = use(ScreenScrollContext);
  const [html, setHtml] = useState(initialHtml);
  const [activeFormats, setActiveFormats] = useState<string[]>([]);

  useImperativeHandle(ref, () => ({
    insertText(text) {
      editorRef.current?.focusContentEditor();
      editorRef.current?.insertText(text);
    },
  }));

  function subscribeToSelection(): void {
    editorRef.current?.registerToolbar((items) =>
      setActiveFormats(items.filter((item) => typeof item === 'string')),
    );
  }

  function applyFormat(format: TextFormat): void {
    editorRef.current?.sendAction(format, 'result');
  }

  function updateHtml(editedHtml: string): void {
    setHtml(editedHtml);
    onChange(editedHtml);
  }

  return (
    <View ref={containerRef} collapsable={false} style={styles.container}>
      <EditorToolbar
        activeFormats={activeFormats}
        onApplyFormat={applyFormat}
        onInsertLink={(url) => editorRef.current?.insertLink('', url)}
      />
      <View style={[styles.frame, { borderColor: colors.border }]}>
        <RichEditor
          // The editor reads its CSS once, so a change of direction remounts it with the current text.
          key={language}
          {...UNTYPED_EDITOR_PROPS}
          ref={editorRef}
          accessibilityLabel={label}
          initialContentHTML={html}
          defaultParagraphSeparator="p"
          pasteAsPlainText
          useContainer={false}
          scrollEnabled
          editorStyle={{
            backgroundColor: colors.field,
            color: colors.text,
            caretColor: colors.accent,
            contentCSSText: `direction: ${getTextDirection(language)};`,
            cssText: `a { color: ${colors.accentText}; }`,
          }}
          editorInitializedCallback={subscribeToSelection}
          // The keyboard-aware scroll view follows only native text inputs, not a WebView.
          onFocus={() => scrollToView?.(containerRef.current)}
          onChange={updateHtml}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  // The text scrolls inside a frame that fits, with the toolbar, above the keyboard.
  frame: { height: 260, overflow: 'hidden', borderWidth: 1, borderRadius: CORNER_RADIUS },
});
