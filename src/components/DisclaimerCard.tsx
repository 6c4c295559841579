import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SIZES, usePalette } from '@/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { layout } from './layout';

const TITLE = 'A planning aid only';
const MESSAGE =
  'Forecasts can be wrong, and water changes fast. Skeg does not replace your judgment or official warnings. Wear a life jacket and dress for the water.';

export function DisclaimerCard(): ReactElement {
  return (
    <Card summary={`${TITLE}. ${MESSAGE}`} style={layout.tightStack}>
      <View style={layout.row}>
        <LifeBuoy size={SIZES.iconLarge} color={usePalette().accent} />
        <AppText variant="heading" style={layout.fill}>
          {TITLE}
        </AppText>
      </View>
      <AppText>{MESSAGE}</AppText>
    </Card>
  );
}
