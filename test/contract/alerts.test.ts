import { parseAlerts } from '@/api/parseAlerts';
import { listActiveAlerts } from '@/domain/alerts';
import { planNotifications } from '@/domain/notifications/planNotifications';

import { formatRow, readRecording, readTable } from './contractData';
import { inspectAlerts } from '../../scripts/inspection';

it.each(readTable('nws/expected/alert-evaluation-times.tsv'))(
  'matches the active alerts of $file',
  ({ file, now }) => {
    const name = file.replace('.json', '');

    const { rows, isIncomplete } = inspectAlerts(readRecording('alerts', name), Date.parse(now));

    expect(rows.map(formatRow)).toEqual(readTable(`nws/expected/alerts/${name}.tsv`));
    expect(isIncomplete).toBe(false);
  },
);

it('sends 7 notifications for the 21 messages of the tornado history', () => {
  const getSentAt = (feature) => Date.parse(feature.properties.sent);
  const features = readRecording('alerts', 'tornado-history-update-cancel-2026-11-22').features.sort(
    (first, second) => getSentAt(first) - getSentAt(second),
  );
  let notifiedEvents = [];

  const notifications = features.flatMap((feature, index) => {
    const now = getSentAt(feature);
    const plan = planNotifications({
      now,
      location: { id: 'miami', name: 'Miami, FL', timeZone: 'America/New_York' },
      units: 'us',
      session: null,
      notifiedEvents,
      slots: [],
      alerts: listActiveAlerts(parseAlerts({ features: features.slice(0, index + 1) }).alerts, 'open', now),
      alertsOnlyWhilePaddling: false,
      pendingIds: [],
      isStopRequested: false,
    });
    notifiedEvents = plan.notifiedEvents;
    return plan.notification ?? [];
  });

  expect(features).toHaveLength(21);
  expect(notifications).toHaveLength(7);
});
