import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, usePalette } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Shown while mounted. Cancel is the prominent button, because confirming is always the riskier choice. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      <ScrollView style={{ backgroundColor: usePalette().scrim }} contentContainerStyle={styles.scrim}>
        <Card role="alertdialog" aria-modal style={styles.dialog}>
          <AppText role="heading" variant="value">
            {title}
          </AppText>
          <AppText isSecondary>{message}</AppText>
          <View style={styles.buttons}>
            <Button label={cancelLabel} onPress={onCancel} />
            <Button label={confirmLabel} variant="outline" onPress={onConfirm} />
          </View>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxxl,
  },
  dialog: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xl,
    borderRadius: RADIUS.ratingCard,
  },
  buttons: { gap: SPACING.sm, marginTop: SPACING.md },
});
