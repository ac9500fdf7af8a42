import { SECOND_MS } from '@lamppost/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useShownToast } from '@/src/store/toastStore';
import { radius, RAISED_SHADOW, space, TARGET_SIZE } from '@/src/theme';
import { Banner } from './Banner';

const SHOWN_FOR_MS = 5 * SECOND_MS;
const BELOW_HEADER = space.md + TARGET_SIZE + space.sm;

export function ToastHost(): ReactNode {
  const toast = useShownToast();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { text, isError, action } = toast;
  const act = (): void => {
    hideToast();
    action?.onPress();
  };
  return (
    <View style={[styles.toast, { top: insets.top + BELOW_HEADER }, !action && styles.untouchable]}>
      <Banner
        text={text}
        {...(isError && { icon: CircleAlert, tone: 'danger' })}
        action={action && { label: action.label, onPress: act }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    borderRadius: radius.control,
    boxShadow: RAISED_SHADOW,
  },
  untouchable: { pointerEvents: 'none' },
});
