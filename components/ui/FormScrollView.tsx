import { type ReactNode, type RefObject, useRef } from 'react';
import { Platform, ScrollView, type ScrollViewProps, TextInput, type View } from 'react-native';

// Shows the hint or error under the input.
const INPUT_BOTTOM_MARGIN = 32;

type FormScrollViewProps = Omit<ScrollViewProps, 'onLayout' | 'onScroll'>;

/** Keeps the focused input visible when the keyboard shortens the view, as Android does itself. */
function InputRevealingScrollView(scrollViewProps: FormScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null) as RefObject<View>;
  const scrollYRef = useRef(0);

  function revealFocusedInput(viewportHeight: number): void {
    const input = TextInput.State.currentlyFocusedInput();
    // measureLayout skips its callback for an input outside this view.
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minScrollY = top + height + INPUT_BOTTOM_MARGIN - viewportHeight;
      if (minScrollY > scrollYRef.current) scrollViewRef.current?.scrollTo({ y: minScrollY });
    });
  }

  return (
    <ScrollView
      {...scrollViewProps}
      ref={scrollViewRef}
      innerViewRef={contentRef}
      // A number pad has no key that closes it.
      keyboardDismissMode="on-drag"
      onLayout={({ nativeEvent }) => revealFocusedInput(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => {
        scrollYRef.current = nativeEvent.contentOffset.y;
      }}
    />
  );
}

const PlatformScrollView = Platform.OS === 'ios' ? InputRevealingScrollView : ScrollView;

/** A ScrollView for content with inputs, inside a KeyboardAvoidingView. */
export function FormScrollView(scrollViewProps: FormScrollViewProps): ReactNode {
  return <PlatformScrollView keyboardShouldPersistTaps="handled" {...scrollViewProps} />;
}
