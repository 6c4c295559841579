import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Siren from 'lucide-react-native/icons/siren';
import Snowflake from 'lucide-react-native/icons/snowflake';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import Tornado from 'lucide-react-native/icons/tornado';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import Wind from 'lucide-react-native/icons/wind';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card, Divider } from '@/components/Card';
import { layout } from '@/components/layout';
import { RatingPill } from '@/components/RatingPill';
import { Touchable } from '@/components/Touchable';
import type { RatedAlert } from '@/domain/alerts';
import { formatAlertPeriod } from '@/domain/alertText';
import type { Instant } from '@/domain/time';
import { DENSE_SPACING, getTone, RADIUS, SIZES, SPACING, usePalette } from '@/theme';

import { listAlertSections } from './alertSections';

// The first match wins.
const EVENT_ICONS: { pattern: RegExp; icon: LucideIcon }[] = [
  { pattern: /Tornado|Hurricane|Typhoon|Tropical/, icon: Tornado },
  { pattern: /Thunderstorm|Special|Weather Statement/, icon: CloudLightning },
  { pattern: /Craft|Surf|Seas|Current|Beach|Flood|Tsunami|Surge/, icon: Waves },
  { pattern: /Wind|Gale/, icon: Wind },
  { pattern: /Heat|Fire|Red Flag/, icon: ThermometerSun },
  { pattern: /Cold|Freez|Frost|Winter|Snow|Ice|Blizzard/, icon: Snowflake },
  { pattern: /Fog|Smoke|Dust|Air/, icon: CloudFog },
];

interface AlertCardProps {
  alert: RatedAlert;
  timeZone: string;
  now: Instant;
}

function AlertDetails({ alert }: { alert: RatedAlert }): ReactElement {
  return (
    <>
      <Divider />
      {listAlertSections(alert).map(({ heading, text }, index) => (
        <View key={index} accessible>
          {heading !== null && <AppText variant="bodyStrong">{heading}</AppText>}
          <AppText selectable>{text}</AppText>
        </View>
      ))}
    </>
  );
}

export function AlertCard({ alert, timeZone, now }: AlertCardProps): ReactElement {
  const palette = usePalette();
  const [isExpanded, setIsExpanded] = useState(false);
  const tone = palette.tones[getTone(alert.ratingEffect, false)];
  const Icon = EVENT_ICONS.find(({ pattern }) => pattern.test(alert.event))?.icon ?? Siren;
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const period = formatAlertPeriod(alert, timeZone, now);
  const effect = alert.ratingEffect ? `Rates ${alert.ratingEffect}` : 'No effect on ratings';

  return (
    <Card style={[layout.stack, styles.card]}>
      <Touchable
        label={[alert.event, period, effect, alert.headline].filter(Boolean).join('. ')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={layout.tightStack}
      >
        <View style={styles.header}>
          <View style={[styles.disc, { backgroundColor: tone.tint }]}>
            <Icon size={SIZES.icon + 2} color={tone.text} />
          </View>
          <View style={layout.fill}>
            <AppText variant="heading">{alert.event}</AppText>
            {alert.areaDesc !== null && (
              <AppText variant="detail" isSecondary numberOfLines={2}>
                {alert.areaDesc}
              </AppText>
            )}
          </View>
          <Chevron size={SIZES.icon} color={palette.secondaryText} />
        </View>
        {alert.headline !== null && (
          <AppText variant="detail" isSecondary>
            {alert.headline}
          </AppText>
        )}
        <View style={[layout.spreadRow, styles.footer]}>
          <AppText variant="detailStrong">{period}</AppText>
          {alert.ratingEffect ? (
            <RatingPill rating={alert.ratingEffect} isStale={false} text={effect} />
          ) : (
            <AppText variant="detail" isSecondary>
              {effect}
            </AppText>
          )}
        </View>
      </Touchable>
      {isExpanded && <AlertDetails alert={alert} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: DENSE_SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  disc: { width: 42, height: 42, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  footer: { rowGap: SPACING.xs },
});
