import {useEffect, useRef} from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  View,
  type ScrollViewProps,
} from 'react-native';

/** Room under the focused input for its error line. */
const FIELD_MARGIN = 32;

/**
 * Brings the focused input into view once the keyboard has shrunk this view.
 * Android does so by itself, and iOS does not.
 */
export function FormScrollView({
  contentContainerClassName,
  children,
  ...props
}: ScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({offset: 0, height: 0});

  useEffect(() => {
    function scrollToFocusedInput() {
      if (!contentRef.current) {
        return;
      }
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_x, inputTop, _width, inputHeight) => {
          const {offset, height} = viewport.current;
          const minOffset = inputTop + inputHeight + FIELD_MARGIN - height;
          if (minOffset > offset) {
            scrollRef.current?.scrollTo({y: minOffset});
          }
        },
        // The input is on another screen.
        () => undefined,
      );
    }
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      scrollToFocusedInput,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
      scrollEventThrottle={100}
      onScroll={({nativeEvent}) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({nativeEvent}) => {
        viewport.current.height = nativeEvent.layout.height;
      }}>
      <View
        ref={contentRef}
        collapsable={false}
        className={contentContainerClassName}>
        {children}
      </View>
    </ScrollView>
  );
}
