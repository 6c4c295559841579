import { useCallback, useRef, useState } from 'react';

import { clamp } from '@/domain/numbers';
import { useServices } from '@/hooks/useAppStore';

export interface HourCursor {
  /** An index into the day's slots. */
  index: number;
  slotCount: number;
  /** Clamps `index` to the day, and plays a haptic when the hour changes. Its identity is stable. */
  moveTo: (index: number) => void;
}

export function useHourCursor(slotCount: number, initialIndex: number): HourCursor {
  const { device } = useServices();
  const [index, setIndex] = useState(initialIndex);
  // Several drag events can arrive between two renders.
  const latestIndex = useRef(initialIndex);

  const moveTo = useCallback(
    (requestedIndex: number): void => {
      const nextIndex = clamp(requestedIndex, 0, slotCount - 1);
      if (nextIndex === latestIndex.current) return;
      latestIndex.current = nextIndex;
      setIndex(nextIndex);
      device.playSelectionHaptic();
    },
    [device, slotCount],
  );

  return { index, slotCount, moveTo };
}
