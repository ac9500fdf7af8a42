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
  const wanted = useRef<string>(undefined);

  // The button can be pressed before the field has been drawn.
  function scrollOncePlaced(): void {
    const y = tops.current.get(wanted.current);
    if (y === undefined) return;
    wanted.current = undefined;
    scrollRef.current?.scrollTo({ y });
  }

  return {
    scrollRef,
    place: (field) => (event) => {
      tops.current.set(field, event.nativeEvent.layout.y);
      scrollOncePlaced();
    },
    showField(field) {
      wanted.current = field;
      scrollOncePlaced();
    },
  };
}
