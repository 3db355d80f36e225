import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useAppTheme } from '@/context/AppThemeContext';
import { CORNER_RADIUS, MIN_TOUCH_SIZE } from '@/theme/metrics';
import { LinkForm } from './LinkForm';

/** Keyed by react-native-pell-rich-editor's action names. */
const FORMAT_SYMBOLS = {
  bold: 'B',
  italic: 'I',
  heading2: 'H',
  paragraph: '¶',
  unorderedList: '•',
  orderedList: '1.',
};
export type TextFormat = keyof typeof FORMAT_SYMBOLS;
const TEXT_FORMATS = Object.keys(FORMAT_SYMBOLS) as TextFormat[];

interface EditorToolbarProps {
  /** The formats at the cursor. */
  activeFormats: string[];
  onApplyFormat: (format: TextFormat) => void;
  onInsertLink: (url: string) => void;
}

/** Replaces the editor library's toolbar, whose buttons have no labels for screen readers. */
export function EditorToolbar({
  activeFormats,
  onApplyFormat,
  onInsertLink,
}: EditorToolbarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [isLinkFormOpen, setIsLinkFormOpen] = useState(false);
  const activeStyle = { backgroundColor: colors.accentTint, borderColor: colors.accent };

  function insertLink(url: string): void {
    setIsLinkFormOpen(false);
    onInsertLink(url);
  }

  return (
    <>
      <View role="toolbar" style={[styles.toolbar, { borderColor: colors.border }]}>
        {TEXT_FORMATS.map((format) => (
          <Touchable
            key={format}
            aria-label={t(`device.editor.${format}`)}
            accessibilityState={{ selected: activeFormats.includes(format) }}
            onPress={() => onApplyFormat(format)}
            style={[styles.button, activeFormats.includes(format) && activeStyle]}
          >
            <AppText variant="section" style={format === 'italic' && styles.italic}>
              {FORMAT_SYMBOLS[format]}
            </AppText>
          </Touchable>
        ))}
        <Touchable
          aria-label={t('device.editor.link')}
          aria-expanded={isLinkFormOpen}
          onPress={() => setIsLinkFormOpen(!isLinkFormOpen)}
          style={[styles.button, isLinkFormOpen && activeStyle]}
        >
          <Icon name="link" />
        </Touchable>
      </View>
      {isLinkFormOpen && <LinkForm onSubmit={insertLink} />}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', borderWidth: 1, borderRadius: CORNER_RADIUS },
  button: {
    minWidth: MIN_TOUCH_SIZE,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: CORNER_RADIUS,
  },
  italic: { transform: [{ rotate: '12deg' }] },
});
