import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, usePalette } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { layout } from './layout';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void; isBusy?: boolean };
}

export function EmptyState({ icon: Icon, title, message, action }: EmptyStateProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <View style={[styles.disc, { backgroundColor: palette.surface, borderColor: palette.border }]}>
        <Icon size={44} color={palette.accent} />
      </View>
      <AppText role="heading" variant="value" style={layout.centerText}>
        {title}
      </AppText>
      <AppText isSecondary style={layout.centerText}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xxl,
  },
  disc: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 1,
  },
  button: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xxl },
});
