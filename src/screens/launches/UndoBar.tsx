import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { layout } from '@/components/layout';
import { useChangeAnnouncement } from '@/hooks/useAnnouncement';
import { useActions, useAppData } from '@/hooks/useAppStore';
import { SPACING, usePalette } from '@/theme';

/** Offers the last removal back until the screen closes. It has no timeout, which wet hands could miss. */
export function UndoBar(): ReactElement | null {
  const { undoRemoveLaunch, discardRemovedLaunch } = useActions();
  const { accent } = usePalette();
  const removedName = useAppData((state) => state.removedLocation?.location.name);
  useChangeAnnouncement(removedName === undefined ? '' : `Removed ${removedName}`);

  useEffect(() => () => void discardRemovedLaunch(), [discardRemovedLaunch]);

  if (removedName === undefined) return null;
  return (
    <Card role="alert" style={[layout.spreadRow, styles.bar, { borderColor: accent }]}>
      <AppText variant="bodyStrong" numberOfLines={2} style={styles.text}>
        Removed {removedName}
      </AppText>
      <Button label="Undo" icon={Undo} variant="outline" isSmall onPress={() => undoRemoveLaunch()} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { rowGap: SPACING.sm, paddingVertical: SPACING.sm },
  text: { flexGrow: 1, flexBasis: '50%' },
});
