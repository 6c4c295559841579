import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { SIZES, usePalette } from '@/theme';

import { AppText } from './AppText';
import { layout } from './layout';

export function FieldError({ message }: { message: string }): ReactElement {
  const color = usePalette().tones.Avoid.text;
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={layout.row}>
      <CircleAlert size={SIZES.iconSmall + 1} color={color} />
      <AppText variant="detailStrong" color={color} style={layout.fill}>
        {message}
      </AppText>
    </View>
  );
}
