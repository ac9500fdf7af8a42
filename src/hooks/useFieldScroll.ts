import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

export interface FieldScroll {
  scrollRef: RefObject<ScrollView | null>;
  /** Makes a field's `onLayout`. */
  place: (field: string) => (event: LayoutChangeEvent) => void;
  showField: (field: string | undefined) => void;
}

/** For a form whose button stays in view while the field that it refuses may not. */
export function useFieldScroll(): FieldScroll {
  const scrollRef = useRef<ScrollView>(null);
  const tops = useRef(new Map<string | undefined, number>());
  return {
    scrollRef,
    place: (field) => (event) => void tops.current.set(field, event.nativeEvent.layout.y),
    showField(field) {
      const y = tops.current.get(field);
      if (y !== undefined) scrollRef.current?.scrollTo({ y });
    },
  };
}
