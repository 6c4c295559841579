import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card, SectionCaption } from '@/components/Card';
import { layout } from '@/components/layout';
import { WaterTypeControl } from '@/components/WaterTypeControl';
import type { SavedLocation, WaterType } from '@/domain/location';
import { getDetectedWaterType, type WaterDetection } from '@/domain/marine';
import { useAppData } from '@/hooks/useAppStore';
import { selectCache } from '@/store/selectors/locations';

const DETECTION_TEXTS: Record<WaterType, string> = {
  open: 'Skeg found open water nearby.',
  sheltered: 'Skeg found no open water nearby.',
};

function describeEffect(waterType: WaterType | null, detection: WaterDetection | undefined): string {
  if (waterType === null) return 'Until it has, marine alerts count in full.';
  if (waterType === 'sheltered')
    return 'Sheltered water uses the land forecast, and marine alerts other than storms rate Caution at most.';
  return detection && !detection.marine?.gridUrl
    ? 'There is no marine forecast here, so waves are not rated and the wind is the land forecast.'
    : 'Open water is rated on its own wind, waves and marine alerts.';
}

interface WaterTypeSectionProps {
  location: SavedLocation;
  /** `null` uses the detected type. */
  waterType: WaterType | null;
  onSelect: (waterType: WaterType) => void;
}

export function WaterTypeSection({ location, waterType, onSelect }: WaterTypeSectionProps): ReactElement {
  const detection = useAppData((state) => selectCache(state, location).water);
  const detectedType = detection ? getDetectedWaterType(detection) : null;
  const shownType = waterType ?? detectedType;
  return (
    <>
      <SectionCaption>Water type</SectionCaption>
      <Card style={layout.tightStack}>
        <WaterTypeControl waterType={shownType} onSelect={onSelect} />
        <AppText variant="detail" isSecondary>
          {detectedType ? DETECTION_TEXTS[detectedType] : "Skeg hasn't checked for open water yet."}{' '}
          {describeEffect(shownType, detection)}
        </AppText>
      </Card>
    </>
  );
}
