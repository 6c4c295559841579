import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { FACTOR_ICONS } from '@/components/factorIcons';
import { describeFactorBasis } from '@/domain/factorBasis';
import type { Factor, FactorKind } from '@/domain/factors';
import { describeFactor } from '@/domain/factorText';
import type { RatedHour } from '@/domain/rateHour';
import { capitalize } from '@/domain/text';
import { useAppData } from '@/hooks/useAppStore';
import { useUnits } from '@/hooks/usePreferences';
import { getTone } from '@/theme';

// Alerts have their own banner, and the four main factors their tiles.
const EXTRA_KINDS: FactorKind[] = ['measuredWind', 'offshoreWind', 'waves', 'visibility', 'waterTemperature'];

interface ExtraFactorsProps {
  hour: RatedHour;
  isStale: boolean;
  onPress: () => void;
}

function ExtraFactor({
  factor,
  isStale,
  onPress,
}: Omit<ExtraFactorsProps, 'hour'> & { factor: Factor }): ReactElement {
  const units = useUnits();
  const basis = useAppData((state) => describeFactorBasis(factor, units, state.now));
  return (
    <Banner
      tone={getTone(factor.rating, isStale)}
      icon={FACTOR_ICONS[factor.kind]}
      title={`${factor.rating} · ${capitalize(describeFactor(factor, units))}`}
      lines={basis ? [basis] : []}
      onPress={onPress}
    />
  );
}

/** Factors beyond the main four appear on Now only when they are not Ideal. */
export function ExtraFactors({ hour, ...props }: ExtraFactorsProps): ReactElement {
  const factors = hour.factors.filter(
    (factor) => EXTRA_KINDS.includes(factor.kind) && factor.rating !== 'Ideal',
  );
  return (
    <>
      {factors.map((factor) => (
        <ExtraFactor key={factor.kind} factor={factor} {...props} />
      ))}
    </>
  );
}
