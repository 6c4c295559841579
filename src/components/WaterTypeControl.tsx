import type { ReactElement } from 'react';

import type { WaterType } from '@/domain/location';

import { WATER_TYPE_NAMES } from './locationText';
import { SegmentedControl, type SegmentOption } from './SegmentedControl';

const OPTIONS: SegmentOption<WaterType>[] = [
  { value: 'open', label: WATER_TYPE_NAMES.open },
  { value: 'sheltered', label: WATER_TYPE_NAMES.sheltered },
];

interface WaterTypeControlProps {
  waterType: WaterType | null;
  onSelect: (waterType: WaterType) => void;
}

export function WaterTypeControl({ waterType, onSelect }: WaterTypeControlProps): ReactElement {
  return (
    <SegmentedControl label="Water type" options={OPTIONS} selectedValue={waterType} onSelect={onSelect} />
  );
}
