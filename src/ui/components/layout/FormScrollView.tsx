import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps } from 'react-native';

/** Leaves room for the hint or error below an input. */
const INPUT_BOTTOM_MARGIN = 40;

type FormScrollViewProps = Omit<ScrollViewProps, 'onLayout' | 'onScroll'>;

/**
 * Scrolls the focused input into view once the keyboard has opened. `KeyboardAvoidingView` shrinks the scroll
 * view, but iOS then leaves an input in the lower part of the screen outside it.
 */
export function FormScrollView(props: FormScrollViewProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const viewport = useRef({ offsetY: 0, height: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const container = scrollView.current?.getNativeScrollRef();
      if (!container) return;
      // The result is relative to the content. There is none for an input in another screen or sheet.
      TextInput.State.currentlyFocusedInput()?.measureLayout(container, (_left, top, _width, height) => {
        const minOffsetY = top + height + INPUT_BOTTOM_MARGIN - viewport.current.height;
        if (minOffsetY > viewport.current.offsetY) scrollView.current?.scrollTo({ y: minOffsetY });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...props}
      ref={scrollView}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (viewport.current.offsetY = nativeEvent.contentOffset.y)}
    />
  );
}
