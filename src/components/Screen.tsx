import { type ReactElement, type ReactNode, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, usePalette } from '@/theme';

import { layout } from './layout';

interface ScreenProps {
  /** Stays in place above the scrolling content. */
  header: ReactNode;
  /** The main action, which stays at the bottom. */
  footer?: ReactNode;
  /** The tab bar below already clears the home indicator. */
  isTab?: boolean;
  /** Enables pull-to-refresh. */
  onRefresh?: () => Promise<void>;
  children: ReactNode;
}

function ScreenFrame({ header, children }: Pick<ScreenProps, 'header' | 'children'>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        layout.fill,
        {
          backgroundColor: usePalette().background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={styles.header}>{header}</View>
      {children}
    </View>
  );
}

export function Screen({ header, footer, isTab = false, onRefresh, children }: ScreenProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const bottomInset = isTab ? 0 : insets.bottom;

  const handleRefresh = async (): Promise<void> => {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  };

  return (
    <ScreenFrame header={header}>
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingBottom: footer ? SPACING.xs : bottomInset + SPACING.lg },
        ]}
        refreshControl={
          onRefresh && (
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={handleRefresh}
              tintColor={palette.accent}
              colors={[palette.accent]}
              progressBackgroundColor={palette.surface}
            />
          )
        }
      >
        {children}
      </ScrollView>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}>{footer}</View>
      ) : null}
    </ScreenFrame>
  );
}

/** A screen with text fields: the focused field and the footer stay above the keyboard. */
export function FormScreen({
  header,
  footer,
  children,
}: Pick<ScreenProps, 'header' | 'footer' | 'children'>): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenFrame header={header}>
      {/* The offset leaves room for the field's error message. */}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.xxxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, styles.formContent]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[
            styles.footer,
            { backgroundColor: palette.background, paddingBottom: insets.bottom + SPACING.md },
          ]}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  formContent: { paddingBottom: SPACING.lg },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
