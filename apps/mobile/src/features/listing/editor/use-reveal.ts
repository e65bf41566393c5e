import { type ComponentRef, type RefObject, useCallback, useRef } from 'react';
import type { ScrollView, View } from 'react-native';

/** Scrolls until a view is near the top, where neither the keyboard nor a banner covers it. */
export type Reveal = (view: ComponentRef<typeof View> | null, margin: number) => void;

export function useReveal(): {
  scrollRef: RefObject<ComponentRef<typeof ScrollView> | null>;
  reveal: Reveal;
} {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const reveal = useCallback<Reveal>((view, margin) => {
    const content = scrollRef.current?.getInnerViewRef();
    if (!content) return;
    view?.measureLayout(content, (_left, top) => scrollRef.current?.scrollTo({ y: top - margin }));
  }, []);
  return { scrollRef, reveal };
}
