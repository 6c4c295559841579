import Bell from 'lucide-react-native/icons/bell';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Clock from 'lucide-react-native/icons/clock';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import X from 'lucide-react-native/icons/x';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Modal, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { ListCard, SectionCaption } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { layout } from '@/components/layout';
import { LinkRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import type { NotificationTarget } from '@/domain/notifications/notification';
import type { FakeNotifications } from '@test/fakes/FakeNotifications';
import { SCENARIO_GROUPS } from '@test/fakes/scenarios';
import type { Scenario } from '@test/fakes/scenarios/scenario';

import { LIVE_SCENARIO } from './startDevScenario';

interface PanelProps {
  onClose: () => void;
}

function Panel({
  title,
  onClose,
  children,
}: PanelProps & { title: string; children: ReactNode }): ReactElement {
  const header = (
    <View style={layout.spreadRow}>
      <AppText role="heading" variant="screenTitle">
        {title}
      </AppText>
      <IconButton label="Close" icon={X} onPress={onClose} />
    </View>
  );
  return (
    <Modal statusBarTranslucent onRequestClose={onClose}>
      <Screen header={header}>{children}</Screen>
    </Modal>
  );
}

interface ScenarioPanelProps extends PanelProps {
  activeScenario: Scenario;
  onSelect: (scenario: Scenario) => void;
}

export function ScenarioPanel({ activeScenario, onSelect, onClose }: ScenarioPanelProps): ReactElement {
  return (
    <Panel title="Scenarios" onClose={onClose}>
      {Object.entries({ 'Real weather': [LIVE_SCENARIO], ...SCENARIO_GROUPS }).map(
        ([groupName, scenarios]) => (
          <Fragment key={groupName}>
            <SectionCaption>{groupName}</SectionCaption>
            <ListCard>
              {scenarios.map((scenario) => (
                <LinkRow
                  key={scenario.name}
                  icon={scenario === activeScenario ? CircleDot : FlaskConical}
                  title={scenario.title}
                  detail={scenario.name}
                  onPress={() => onSelect(scenario)}
                />
              ))}
            </ListCard>
          </Fragment>
        ),
      )}
    </Panel>
  );
}

export function NotificationPanel({
  notifications,
  onClose,
}: PanelProps & { notifications: FakeNotifications }): ReactElement {
  const delivered = notifications.listDelivered();
  const pending = notifications.listPending();
  const handleTap = (target: NotificationTarget): void => {
    onClose();
    notifications.tapNotification(target);
  };
  return (
    <Panel title="Notifications" onClose={onClose}>
      <SectionCaption>{`Sent · ${delivered.length}`}</SectionCaption>
      {delivered.map(({ title, body, target }, index) => (
        <Banner
          key={index}
          tone="info"
          icon={Bell}
          title={title}
          lines={[body]}
          onPress={() => handleTap(target)}
        />
      ))}
      <SectionCaption>{`Scheduled · ${pending.length}`}</SectionCaption>
      {pending.map(({ id, title, body, fireAt }) => (
        <Banner
          key={id}
          tone="Stale"
          icon={Clock}
          title={title}
          lines={[body, `Due ${new Date(fireAt).toLocaleTimeString()}, device time`]}
        />
      ))}
    </Panel>
  );
}
