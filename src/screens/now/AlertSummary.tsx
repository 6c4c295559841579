import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { getAlertCheckTitle } from '@/components/forecast/alertCheckText';
import { layout } from '@/components/layout';
import { Touchable } from '@/components/Touchable';
import { findLeadingAlert, getAlertTone } from '@/domain/alerts';
import { describeAlertTiming, formatSeverityCounts } from '@/domain/alertText';
import type { SavedLocation } from '@/domain/location';
import { useAlertCheck, useAlerts } from '@/hooks/useAlerts';
import { useAppData } from '@/hooks/useAppStore';
import { useNow } from '@/hooks/useNow';
import { selectIsOutsideUs } from '@/store/selectors/alerts';
import { SIZES, SPACING, usePalette } from '@/theme';

interface AlertSummaryProps {
  location: SavedLocation;
  onPress: () => void;
}

export function AlertBanner({ location, onPress }: AlertSummaryProps): ReactElement | null {
  const alerts = useAlerts(location);
  const now = useNow();
  const leadingAlert = findLeadingAlert(alerts, now);
  if (!leadingAlert) return null;
  return (
    <Banner
      tone={getAlertTone(alerts)}
      icon={Siren}
      title={formatSeverityCounts(alerts)}
      lines={[describeAlertTiming(leadingAlert, location.timeZone, now)]}
      onPress={onPress}
    />
  );
}

/** The quiet way to Alerts, for when no banner above speaks for them. */
export function AlertStatusLine({
  location,
  isFailureShownAbove,
  onPress,
}: AlertSummaryProps & { isFailureShownAbove: boolean }): ReactElement | null {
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
