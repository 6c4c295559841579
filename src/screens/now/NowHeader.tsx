import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { layout } from '@/components/layout';
import { Touchable } from '@/components/Touchable';
import type { SavedLocation } from '@/domain/location';
import { formatDayAndTime } from '@/domain/timeText';
import { useActions } from '@/hooks/useAppStore';
import { useForecastStatus } from '@/hooks/useForecast';
import { useNow } from '@/hooks/useNow';
import { MAX_HEADER_FONT_SCALE, SIZES, usePalette } from '@/theme';

export function NowHeader({ location }: { location: SavedLocation }): ReactElement {
  const navigation = useNavigation();
  const { refreshActiveLocation } = useActions();
  const { fetchedAt, isRefreshing } = useForecastStatus(location);
  const now = useNow();
  const updatedText =
    fetchedAt === null ? null : `Last updated ${formatDayAndTime(fetchedAt, location.timeZone, now)}`;
  const subtitle = [location.zip, updatedText].filter(Boolean).join(' · ');

  return (
    <View style={layout.row}>
      <Touchable
        label={`${location.name}. ${subtitle}. Change launch`}
        onPress={() => navigation.navigate('Launches')}
        style={layout.fill}
      >
        <View style={layout.tightRow}>
          <AppText
            variant="value"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            style={layout.shrink}
          >
            {location.name}
          </AppText>
          <View>
            <ChevronDown size={SIZES.iconLarge} color={usePalette().accent} />
          </View>
        </View>
        <AppText variant="detail" isSecondary maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {subtitle}
        </AppText>
      </Touchable>
      <IconButton label="Refresh" icon={RefreshCw} isBusy={isRefreshing} onPress={refreshActiveLocation} />
    </View>
  );
}
