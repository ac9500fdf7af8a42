import { useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * FlashList throws when a cell's size arrives under an index that the list has lost since
 * (Shopify/flash-list#2291). This cell reports under its present index, and not at all once it is gone.
 */
export function ListCell({
  ref,
  style,
  onLayout,
  children,
}: ViewProps & { ref: Ref<View> }): ReactNode {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = undefined;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={(event) => report.current?.(event)}>
      {children}
    </View>
  );
}
