import { findWorstRating, isWorseRating } from './rating';

it('does not count an equal rating as worse', () => {
  expect(isWorseRating('Caution', 'Caution')).toBe(false);
});

it('finds the worst of several ratings', () => {
  expect(findWorstRating(['Ideal', 'Avoid', 'Caution'])).toBe('Avoid');
});

it('finds no worst rating, not Ideal, in an empty list', () => {
  expect(findWorstRating([])).toBeNull();
});
