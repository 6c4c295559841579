import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/theme';

import { AppText } from './AppText';
import { layout } from './layout';
import { LOCATING_TEXT } from './locationText';

export function LocatingIndicator(): ReactElement {
  useAnnouncement(LOCATING_TEXT);
  return (
    <View style={layout.row}>
      <ActivityIndicator aria-hidden color={usePalette().accent} />
      <AppText isSecondary style={layout.fill}>
        {LOCATING_TEXT}
      </AppText>
    </View>
  );
}
