import type { Factor } from './factors';
import type { Instant } from './time';
import { formatAge } from './timeText';
import { formatQuantity, type UnitSystem } from './units';

/** Where a factor's value came from or why it matters; `null` when the number speaks for itself. */
export function describeFactorBasis(factor: Factor, units: UnitSystem, now: Instant): string | null {
  switch (factor.kind) {
    case 'wind':
    case 'gust':
      return factor.isOnWater ? 'On the water, where it is stronger than on land.' : null;
    case 'storm':
      return factor.wording && `The forecast says “${factor.wording}”.`;
    case 'visibility':
      return factor.hasFog ? 'In fog, other boats may not see you.' : null;
    case 'waterTemperature':
      return factor.isDressedForImmersion
        ? 'You are dressed for immersion.'
        : 'You are not dressed for immersion.';
    case 'offshoreWind':
      return factor.isOffshore
        ? 'It pushes you away from the launch.'
        : 'The wind is not blowing away from the launch.';
    case 'measuredWind': {
      const { distanceMi, observedAt } = factor.measurement;
      return `${formatQuantity(distanceMi, 'distance', units)} away, ${formatAge(now - observedAt)} ago.`;
    }
    case 'alert':
    case 'feelsLike':
    case 'waves':
      return null;
  }
}
