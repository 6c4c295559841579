import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { useActions } from '@/hooks/useAppStore';
import { usePreferences } from '@/hooks/usePreferences';

import { SwitchRow } from './ListRow';

export function AlertsPreferenceRow(): ReactElement {
  const { updatePreferences } = useActions();
  return (
    <SwitchRow
      icon={Bell}
      title="Alerts only while paddling"
      isOn={usePreferences().alertsOnlyWhilePaddling}
      onChange={(alertsOnlyWhilePaddling) => updatePreferences({ alertsOnlyWhilePaddling })}
    />
  );
}
