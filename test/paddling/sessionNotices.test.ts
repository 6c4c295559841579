import { HOUR_MS } from '@/domain/time';

import { listDeliveredTitles, listSchedule, runCheck, setClock, startPaddling } from '../support/paddling';

const GAP_TITLE = 'Conditions not checked';
const ENDED_TITLE = 'Paddling mode ended';

describe('the gap in checks', () => {
  it('moves with each successful check', async () => {
    const { services, store } = await startPaddling();
    setClock('10:00');

    await runCheck(store);

    expect(listSchedule(services)).toContain(`10:30 AM ${GAP_TITLE}`);
  });

  it.each(['grid', 'landAlerts'] as const)(
    'does not move with a check in which %s fails',
    async (endpoint) => {
      const { services, store } = await startPaddling();
      services.nws.failWith('dropped', [endpoint]);
      setClock('10:00');

      await runCheck(store);

      expect(listSchedule(services)).toContain(`10:11 AM ${GAP_TITLE}`);
    },
  );

  it('does not move with a check for which NWS has no alerts', async () => {
    const { services, store } = await startPaddling();
    services.nws.isCovered = () => false;
    setClock('10:00');

    await runCheck(store);

    expect(listSchedule(services)).toContain(`10:11 AM ${GAP_TITLE}`);
  });

  it('is sent once per session', async () => {
    const { services, store } = await startPaddling();
    setClock('10:20');
    await runCheck(store);

    setClock('12:00');

    expect(listDeliveredTitles(services)).toEqual([GAP_TITLE]);
  });

  it('is not scheduled unless it is due before the 30-minutes-left notice', async () => {
    const { services } = await startPaddling({ timeoutHours: 1 });

    expect(listSchedule(services)).toEqual(['10:11 AM 30 min left', `10:41 AM ${ENDED_TITLE}`]);
  });
});

describe('a notice that the OS is late with', () => {
  async function startWithLateDelivery() {
    return startPaddling({
      timeoutHours: 1,
      configure: ({ notifications }) => (notifications.deliveryDelayMs = HOUR_MS),
    });
  }

  it('is posted once, with the time that is really left', async () => {
    const { services, store } = await startWithLateDelivery();
    setClock('10:21');

    await runCheck(store);
    await runCheck(store);

    expect(listDeliveredTitles(services)).toEqual(['20 min left']);
  });

  it('is posted, and no longer scheduled, at the instant that it is due', async () => {
    const { services, store } = await startWithLateDelivery();
    setClock('10:11');

    await runCheck(store);

    expect(listDeliveredTitles(services)).toEqual(['30 min left']);
    expect(store.getState().session?.scheduled).toMatchObject([{ title: ENDED_TITLE }]);
  });

  it('is replaced by "ended" once the session is over', async () => {
    const { services, store } = await startWithLateDelivery();
    setClock('10:45');

    await runCheck(store);
    setClock('13:00');

    expect(listDeliveredTitles(services)).toEqual([ENDED_TITLE]);
  });
});
