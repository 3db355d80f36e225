import { type MixedStyleRecord, RenderHTML } from '@native-html/render';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { type AppTheme, useAppTheme } from '@/context/AppThemeContext';
import { useServices } from '@/context/ServicesContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { Colors } from '@/theme/colors';
import { CORNER_RADIUS, SPACING } from '@/theme/metrics';
import { FONT_FAMILY, MAX_FONT_SCALE, TEXT_VARIANTS } from '@/theme/typography';

/** The server strips images and styles on save. A preview of unsaved text ignores them too. */
const RENDER_OPTIONS = {
  systemFonts: [FONT_FAMILY],
  ignoredDomTags: ['img'],
  enableCSSInlineProcessing: false,
};

function createTagStyles(colors: Colors): MixedStyleRecord {
  const block = { marginTop: 0, marginBottom: SPACING.md };
  const heading = { marginTop: SPACING.md, marginBottom: SPACING.sm };
  return {
    h1: { ...TEXT_VARIANTS.title, ...heading },
    h2: { ...TEXT_VARIANTS.section, ...heading },
    h3: { ...TEXT_VARIANTS.value, ...heading },
    p: block,
    ul: { ...block, marginBottom: SPACING.xs },
    ol: { ...block, marginBottom: SPACING.xs },
    li: { marginBottom: SPACING.sm },
    a: { color: colors.accentText, textDecorationColor: colors.accentText },
    blockquote: {
      ...block,
      marginLeft: 0,
      marginRight: 0,
      padding: SPACING.md,
      borderRadius: CORNER_RADIUS,
      backgroundColor: colors.field,
    },
  };
}

interface ArticleBodyProps {
  html: string;
  direction: AppTheme['direction'];
}

/** Draws `html` as native text. */
export function ArticleBody({ html, direction }: ArticleBodyProps): ReactNode {
  const { colors } = useAppTheme();
  const { links } = useServices();
  const { width } = useWindowDimensions();
  const { run: openLink } = useAsyncAction((url: string) => links.openUrl(url));
  return (
    <RenderHTML
      {...RENDER_OPTIONS}
      source={{ html }}
      contentWidth={width}
      baseStyle={{ color: colors.text, fontFamily: FONT_FAMILY, fontSize: 16, lineHeight: 24 }}
      tagsStyles={createTagStyles(colors)}
      defaultTextProps={{
        selectable: true,
        maxFontSizeMultiplier: MAX_FONT_SCALE,
        style: { writingDirection: direction },
      }}
      renderersProps={{
        a: { onPress: (_event, url) => openLink(url) },
        ol: {
          markerTextStyle: {
            color: colors.accentText,
            fontWeight: '700',
            writingDirection: direction,
          },
        },
        ul: { markerTextStyle: { color: colors.accent } },
      }}
    />
  );
}
