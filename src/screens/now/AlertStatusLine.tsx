import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { getAlertCheckTitle } from '@/components/forecast/alertCheckText';
import { layout } from '@/components/layout';
import { Touchable } from '@/components/Touchable';
import type { SavedLocation } from '@/domain/location';
import { useAlertCheck, useAlerts } from '@/hooks/useAlerts';
import { useAppData } from '@/hooks/useAppStore';
import { selectIsOutsideUs } from '@/store/selectors/alerts';
import { SIZES, SPACING, usePalette } from '@/theme';

interface AlertStatusLineProps {
  location: SavedLocation;
  isFailureShownAbove: boolean;
  onPress: () => void;
}

/** The link to Alerts, for when no banner above opens that screen. */
export function AlertStatusLine({
  location,
  isFailureShownAbove,
  onPress,
}: AlertStatusLineProps): ReactElement | null {
  const { secondaryText } = usePalette();
  const hasAlerts = useAlerts(location).length > 0;
  const check = useAlertCheck(location);
  const isOutsideUs = useAppData((state) => selectIsOutsideUs(state, location));
  const hasFailure = check.status === 'failed' || check.isIncomplete;
  if (isOutsideUs || (hasFailure ? isFailureShownAbove : hasAlerts)) return null;

  const title = getAlertCheckTitle(check);
  const Icon = hasFailure ? BellOff : Bell;
  return (
    <Touchable label={title} onPress={onPress} style={[layout.row, styles.statusLine]}>
      <Icon size={SIZES.iconSmall} color={secondaryText} />
      <AppText variant="detail" isSecondary style={layout.shrink}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  statusLine: { justifyContent: 'center', marginTop: -SPACING.md },
});
