import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useState, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BORDER_WIDTH, space, TARGET_SIZE, themedStyles } from '@/src/theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface ScreenProps {
  title?: string;
  /** A tab has a large title and no way back, and its foot is the tab bar. */
  isTab?: boolean;
  /** Null leaves the back button out. */
  onBack?: (() => unknown) | null;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
  /** The main action, which stays in view above the keyboard. */
  footer?: ReactNode;
  /** The content scrolls by itself and brings its own gutters, as a `PagedList` does. */
  fixed?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A screen that a link opened has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Screen({
  title,
  isTab = false,
  onBack = isTab ? null : goBack,
  actions,
  footer,
  fixed = false,
  scrollRef,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [frameHeight, setFrameHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const runsUnderFooter = fixed || contentHeight - space.gutter > frameHeight;

  return (
    <View style={[styles.screen, { paddingBottom: isTab ? 0 : insets.bottom }]}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.screen, { paddingTop: insets.top + space.md }]}
      >
        {(onBack ?? title ?? actions) && (
          <Row style={styles.header}>
            {onBack && <IconButton icon={ArrowLeft} label="Back" onPress={onBack} />}
            <Column fill>
              {title && (
                <Text variant={isTab ? 'title' : 'heading'} numberOfLines={3}>
                  {title}
                </Text>
              )}
            </Column>
            {actions}
          </Row>
        )}
        {fixed ? (
          <Column fill>{children}</Column>
        ) : (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            onLayout={({ nativeEvent }) => setFrameHeight(nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
          >
            {children}
          </ScrollView>
        )}
        {footer && (
          <Column gap="sm" style={[styles.footer, runsUnderFooter && styles.ruled]}>
            {footer}
          </Column>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { minHeight: TARGET_SIZE, marginHorizontal: space.gutter, marginBottom: space.md },
  content: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.gutter,
  },
  footer: {
    paddingHorizontal: space.gutter,
    paddingTop: space.sm + 2,
    paddingBottom: space.lg,
    borderTopWidth: BORDER_WIDTH,
    borderColor: 'transparent',
  },
  ruled: { borderColor: colors.border },
}));
