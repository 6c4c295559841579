import { listUnsentNotices } from './planNotices';
import { createSession } from '../paddleSession';

const NOW = Date.parse('2027-05-28T13:41:00Z');
const LOCATION = { id: 'annapolis', name: 'Annapolis, MD', timeZone: 'America/New_York' };

it.each([
  [30, ['Paddling mode ended']],
  [31, ['30 min left', 'Paddling mode ended']],
  [61, ['Conditions not checked', '30 min left', 'Paddling mode ended']],
])('gives a session of %i minutes the notices %j', (timeoutMin, expected) => {
  const session = createSession(
    LOCATION.id,
    { startedAt: NOW, timeoutMin, autoOffSunset: false, sunsetAt: null },
    [],
  );

  const notices = listUnsentNotices(session, { location: LOCATION, units: 'us', now: NOW });

  expect(notices.map(({ title }) => title)).toEqual(expected);
});
