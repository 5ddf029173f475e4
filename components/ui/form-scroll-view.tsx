import { createContext, useRef, type ReactElement, type RefObject } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';

const FIELD_BOTTOM_MARGIN = 12;

/** A `TextField` puts its outer view in this ref while it has focus. */
export const FocusedFieldContext = createContext<RefObject<View | null>>({ current: null });

/** Keeps the focused field and its error in view when the keyboard shrinks the viewport. */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const focusedFieldRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);

  function scrollToFocusedField(): void {
    const nativeScrollView = scrollViewRef.current?.getNativeScrollRef();
    if (!nativeScrollView) return;
    focusedFieldRef.current?.measureLayout(nativeScrollView, (_left, top, _width, height) => {
      const offset = top + height + FIELD_BOTTOM_MARGIN - viewportHeightRef.current;
      if (offset > 0) scrollViewRef.current?.scrollTo({ y: offset });
    });
  }

  return (
    <FocusedFieldContext value={focusedFieldRef}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        onLayout={(event) => {
          viewportHeightRef.current = event.nativeEvent.layout.height;
          scrollToFocusedField();
        }}
        onContentSizeChange={scrollToFocusedField}
        {...props}
      />
    </FocusedFieldContext>
  );
}
