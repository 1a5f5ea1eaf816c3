import { type ReactNode, type RefObject, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, TextInput, View } from 'react-native';

import { COLUMN } from './layout';

export const PAGE_CONTENT = { ...COLUMN, flexGrow: 1, paddingTop: 4, paddingBottom: 12 };

/** Enough for a field's message. */
const ROOM_BELOW_FIELD = 48;

export function PageBody({ children }: { children: ReactNode }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const tracking = useFieldKeptInView(scroller, content);
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
      {...tracking}
    >
      <View ref={content} collapsable={false} style={[PAGE_CONTENT, { gap: 12 }]}>
        {children}
      </View>
    </ScrollView>
  );
}

/** The footer rides above a phone's keyboard, where it can hide the field that was just tapped. */
function useFieldKeptInView(
  scroller: RefObject<ScrollView | null>,
  content: RefObject<View | null>,
): ScrollViewProps {
  const visible = useRef({ top: 0, height: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!content.current) return;
      const field = TextInput.State.currentlyFocusedInput() as View | null;
      field?.measureLayout(content.current, (_left, top, _width, height) => {
        const y = top + height + ROOM_BELOW_FIELD - visible.current.height;
        if (y > visible.current.top) scroller.current?.scrollTo({ y });
      });
    });
    return () => subscription.remove();
  }, [scroller, content]);

  return {
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => (visible.current.top = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => (visible.current.height = nativeEvent.layout.height),
  };
}
