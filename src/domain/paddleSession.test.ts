import { PLACES } from '@test/fakes/FakeZipResolver';

import { listOutlookDays } from './forecast';
import {
  createSession,
  extendSessionByHour,
  findNextSunset,
  getSessionEnd,
  hasSunsetPassed,
  type SessionTiming,
} from './paddleSession';
import { DAY_MS, HOUR_MS } from './time';

const NOW = Date.parse('2027-05-28T13:41:00Z');
const DAYS = listOutlookDays([], PLACES.annapolis, NOW);
const SUNSET = DAYS[0]!.daylight[0]!.end;

function buildSession(overrides: Partial<SessionTiming>) {
  return createSession(
    'annapolis',
    { startedAt: NOW, timeoutMin: 60, autoOffSunset: true, sunsetAt: null, ...overrides },
    [],
  );
}

describe('sunset', () => {
  it('has passed from the instant that the sun sets', () => {
    expect([hasSunsetPassed(DAYS, SUNSET - 1), hasSunsetPassed(DAYS, SUNSET)]).toEqual([false, true]);
  });

  it('has not passed when the day is unknown', () => {
    expect(hasSunsetPassed([], SUNSET)).toBe(false);
  });

  it("is next tomorrow's from the instant that the sun sets", () => {
    expect(findNextSunset(DAYS, SUNSET)).toBe(DAYS[1]!.daylight[0]!.end);
  });
});

describe('getSessionEnd', () => {
  it.each([
    ['sunset', 'is before the timeout', NOW + HOUR_MS - 1],
    ['timeout', 'is at the timeout', NOW + HOUR_MS],
    ['timeout', 'does not occur', null],
  ])('gives the reason %s when sunset %s', (expected, _, sunsetAt) => {
    expect(getSessionEnd(buildSession({ sunsetAt })).reason).toBe(expected);
  });
});

describe('extendSessionByHour', () => {
  it.each([
    ['keeps auto-off on up to sunset', true, NOW + 2 * HOUR_MS, true],
    ['switches auto-off off past sunset', true, NOW + 2 * HOUR_MS - 1, false],
    ['leaves auto-off off', false, NOW + DAY_MS, false],
  ])('%s', (_, autoOffSunset, sunsetAt, expected) => {
    const session = extendSessionByHour(buildSession({ autoOffSunset, sunsetAt }), NOW);

    expect(session).toMatchObject({ timeoutMin: 120, autoOffSunset: expected });
  });
});
