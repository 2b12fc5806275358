import { useEffect, useRef, useState } from 'react';
import { Keyboard, TextInput, type ScrollView, type View } from 'react-native';
import { space } from '../../theme';

export const bodyPadding = {
  paddingHorizontal: space.margin,
  paddingTop: space.small,
  paddingBottom: space.section,
};

/** The spinner follows the person's pull alone, not reads in the background. */
export function usePullToRefresh(refresh?: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await refresh?.();
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}

const roomForLabel = 40;

/** For a scroll view that the keyboard shrinks, where iOS would leave the focused field out of sight. */
export function useFocusedFieldInView() {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - roomForLabel) }),
      );
    });
    return () => subscription.remove();
  }, []);
  return { scrollViewRef, contentRef };
}
