import { type ComponentRef, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, type StyleProp, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { ScreenScrollContext } from '@/context/ScreenScrollContext';

/** Space kept under a focused field, so that its error message clears the keyboard too. */
const FOCUSED_FIELD_MARGIN = 56;

interface ScreenScrollViewProps {
  footerHeight: number;
  isAnchoredToEnd?: boolean;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ScreenScrollView({
  footerHeight,
  isAnchoredToEnd,
  contentStyle,
  children,
}: ScreenScrollViewProps): ReactNode {
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    if (!isAnchoredToEnd) {
      return;
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, [isAnchoredToEnd]);

  function handleContentSizeChange(): void {
    if (isAnchoredToEnd) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  }

  function scrollToView(view: View | null): void {
    if (contentRef.current) {
      view?.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
    }
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      tabIndex={0}
      bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={handleContentSizeChange}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <ScreenScrollContext value={scrollToView}>{children}</ScreenScrollContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
