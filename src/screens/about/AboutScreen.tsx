import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card, ListCard, SectionCaption } from '@/components/Card';
import { DisclaimerCard } from '@/components/DisclaimerCard';
import { layout } from '@/components/layout';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/ScreenHeader';
import { TAGLINE } from '@/components/tagline';
import { useServices } from '@/hooks/useAppStore';
import { SPACING } from '@/theme';

import { RatingsGuide } from './RatingsGuide';

const CREDITS = [
  {
    source: 'National Weather Service',
    detail: 'Forecasts, alerts and measured wind, from weather.gov. It does not endorse Skeg.',
  },
  { source: 'GeoNames', detail: 'ZIP codes and place names, adapted from geonames.org under CC BY 4.0.' },
  { source: 'US Census Bureau', detail: 'ZIP code positions.' },
  {
    source: '© OpenStreetMap contributors',
    detail: 'Time zone boundaries, under the Open Database License.',
  },
  { source: 'SunCalc', detail: 'Sun and moon times, computed on your phone.' },
];

export function AboutScreen(): ReactElement {
  const { appInfo } = useServices();
  return (
    <Screen header={<StackHeader title="About Skeg" subtitle={`Version ${appInfo.version}`} />}>
      <DisclaimerCard />

      <SectionCaption>How ratings work</SectionCaption>
      <RatingsGuide />

      <SectionCaption>What Skeg does not check</SectionCaption>
      <Card accessible style={layout.tightStack}>
        <AppText variant="bodyStrong">Tides, currents, river levels and lightning strikes.</AppText>
        <AppText variant="detail" isSecondary>
          Look these up before you launch. Water temperature counts only once you enter it for a launch.
        </AppText>
      </Card>

      <SectionCaption>Privacy</SectionCaption>
      <Card>
        <AppText>
          No account and no tracking: only approximate coordinates leave your phone, and only for the National
          Weather Service.
        </AppText>
      </Card>

      <SectionCaption>Data credits</SectionCaption>
      <ListCard>
        {CREDITS.map(({ source, detail }) => (
          <View key={source} accessible style={styles.credit}>
            <AppText variant="bodyStrong">{source}</AppText>
            <AppText variant="detail" isSecondary>
              {detail}
            </AppText>
          </View>
        ))}
      </ListCard>

      <AppText variant="detail" isSecondary style={layout.centerText}>
        {TAGLINE}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  credit: { paddingVertical: SPACING.md },
});
