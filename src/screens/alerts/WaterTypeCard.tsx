import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { layout } from '@/components/layout';
import { WaterTypeControl } from '@/components/WaterTypeControl';
import type { SavedLocation } from '@/domain/location';
import { useActions } from '@/hooks/useAppStore';
import { useWaterType } from '@/hooks/useLocations';

export function WaterTypeCard({ location }: { location: SavedLocation }): ReactElement {
  const { updateLaunch } = useActions();
  return (
    <Card style={layout.tightStack}>
      <AppText role="heading" variant="bodyStrong">
        What kind of water do you paddle here?
      </AppText>
      <WaterTypeControl
        waterType={useWaterType(location)}
        onSelect={(waterType) => updateLaunch(location.id, { waterType })}
      />
      <AppText variant="detail" isSecondary>
        On a sheltered creek or lake, marine alerts rate Caution at most. Storm warnings still rate Avoid.
      </AppText>
    </Card>
  );
}
