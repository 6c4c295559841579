import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Globe from 'lucide-react-native/icons/globe';
import { Fragment, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { SectionCaption } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import {
  ALERT_CHECK_TITLES,
  describeLastAlertCheck,
  INCOMPLETE_ALERTS_MESSAGE,
  INCOMPLETE_ALERTS_TITLE,
} from '@/components/forecast/alertCheckText';
import { layout } from '@/components/layout';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { groupBySeverity } from '@/domain/alerts';
import { formatDayAndTime } from '@/domain/timeText';
import { useAlertCheck, useAlerts } from '@/hooks/useAlerts';
import { useActions, useAppData } from '@/hooks/useAppStore';
import { useActiveLocation } from '@/hooks/useLocations';
import { useNow } from '@/hooks/useNow';
import { type AlertCheck, selectIsOutsideUs } from '@/store/selectors/alerts';

import { AlertCard } from './AlertCard';
import { WaterTypeCard } from './WaterTypeCard';

const SKELETON_HEIGHTS = [140, 140];

interface CheckProblem {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** Why the list cannot be trusted to be whole; `null` when it can. */
function findCheckProblem(
  check: AlertCheck,
  isOutsideUs: boolean,
  lastCheckText: string,
): CheckProblem | null {
  if (check.status === 'failed')
    return { icon: BellOff, title: ALERT_CHECK_TITLES.failed, message: lastCheckText };
  if (isOutsideUs)
    return {
      icon: Globe,
      title: ALERT_CHECK_TITLES.outsideUs,
      message: 'Check the local weather service where you are.',
    };
  return check.isIncomplete
    ? { icon: BellOff, title: INCOMPLETE_ALERTS_TITLE, message: INCOMPLETE_ALERTS_MESSAGE }
    : null;
}

function NoAlerts({ check, problem }: { check: AlertCheck; problem: CheckProblem | null }): ReactElement {
  const { refreshActiveLocation } = useActions();
  if (problem)
    return <EmptyState {...problem} action={{ label: 'Try again', onPress: refreshActiveLocation }} />;
  if (check.status === 'checking')
    return <Skeleton label={ALERT_CHECK_TITLES.checking} blockHeights={SKELETON_HEIGHTS} />;
  return (
    <EmptyState
      icon={Bell}
      title={ALERT_CHECK_TITLES.checked}
      message="Weather can change before a warning is issued, so keep an eye on the sky."
    />
  );
}

export function AlertsScreen(): ReactElement {
  const { refreshActiveLocation } = useActions();
  const location = useActiveLocation();
  const alerts = useAlerts(location);
  const check = useAlertCheck(location);
  const isOutsideUs = useAppData((state) => selectIsOutsideUs(state, location));
  const now = useNow();

  const problem = findCheckProblem(check, isOutsideUs, describeLastAlertCheck(check, location.timeZone, now));
  const checkedText =
    check.checkedAt !== null && `Checked ${formatDayAndTime(check.checkedAt, location.timeZone, now)}`;
  const statusText =
    check.status === 'checking' && alerts.length > 0 ? ALERT_CHECK_TITLES.checking : checkedText;

  return (
    <Screen
      header={
        <StackHeader title="Alerts" subtitle={[location.name, statusText].filter(Boolean).join(' · ')} />
      }
      onRefresh={refreshActiveLocation}
    >
      {alerts.length === 0 && <NoAlerts check={check} problem={problem} />}
      {alerts.length > 0 && problem && (
        <Banner tone="Caution" icon={problem.icon} title={problem.title} lines={[problem.message]} />
      )}
      {groupBySeverity(alerts).map((group) => (
        <Fragment key={group.severity}>
          <SectionCaption>{`${group.severity} · ${group.alerts.length}`}</SectionCaption>
          {group.alerts.map((alert) => (
            <AlertCard key={alert.id} alert={alert} timeZone={location.timeZone} now={now} />
          ))}
        </Fragment>
      ))}
      {alerts.some((alert) => alert.isMarine) && <WaterTypeCard location={location} />}
      <AppText variant="detail" isSecondary style={layout.centerText}>
        From the US National Weather Service
      </AppText>
    </Screen>
  );
}
