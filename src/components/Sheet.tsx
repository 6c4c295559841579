import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { RADIUS, SPACING, usePalette } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layout } from './layout';

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.65}
      accessible={false}
    />
  );
}

/** Keeps VoiceOver inside the sheet. */
function SheetContainer({ children }: { children?: ReactNode }): ReactElement {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Rendered outside the navigator, so they cannot use its hooks. They hold no text field. */
  children: ReactNode;
}

/** Open while mounted. Android's back button closes it before it leaves the screen. */
export function Sheet({ title, subtitle, onClose, children }: SheetProps): ReactElement {
  const navigation = useNavigation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => modalRef.current?.present(), []);
  useAnnouncement(title);

  // The sheet is drawn above the navigator, so it would cover the screen that a notification opens.
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <BottomSheetModal
      ref={modalRef}
      // Otherwise VoiceOver reads the whole sheet as one element.
      accessible={false}
      topInset={insets.top + SPACING.sm}
      onDismiss={onClose}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundStyle={[
        styles.background,
        { backgroundColor: palette.background, borderColor: palette.border },
      ]}
      handleIndicatorStyle={[styles.handle, { backgroundColor: palette.secondaryText }]}
    >
      <BottomSheetScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        <View style={layout.row}>
          <View style={layout.fill}>
            <AppText role="heading" variant="screenTitle">
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText variant="detail" isSecondary>
                {subtitle}
              </AppText>
            )}
          </View>
          <IconButton label="Close" icon={X} onPress={onClose} />
        </View>
        {children}
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  background: { borderRadius: RADIUS.ratingCard, borderWidth: 1 },
  handle: { width: 40 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
