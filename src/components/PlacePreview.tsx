import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { SIZES, usePalette } from '@/theme';

import { AppText } from './AppText';
import { layout } from './layout';

/** Confirms, under a field, which place its text resolves to. */
export function PlacePreview({ text }: { text: string }): ReactElement {
  useAnnouncement(text);
  return (
    <View style={layout.row}>
      <MapPin size={SIZES.icon} color={usePalette().accent} />
      <AppText variant="bodyStrong" style={layout.fill}>
        {text}
      </AppText>
    </View>
  );
}
