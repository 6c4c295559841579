import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { findLeadingAlert, getAlertTone } from '@/domain/alerts';
import { describeAlertTiming, formatSeverityCounts } from '@/domain/alertText';
import type { SavedLocation } from '@/domain/location';
import { useAlerts } from '@/hooks/useAlerts';
import { useNow } from '@/hooks/useNow';

interface AlertBannerProps {
  location: SavedLocation;
  onPress: () => void;
}

export function AlertBanner({ location, onPress }: AlertBannerProps): ReactElement | null {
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
