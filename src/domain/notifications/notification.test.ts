import { addWarning } from './notification';

it('keeps an undismissed alert in the lead when a worsening follows it', () => {
  const alert = {
    title: 'Tornado Warning',
    body: 'Until 10 AM.',
    level: 'Avoid',
    target: { screen: 'Alerts' },
  };
  const worsening = {
    title: 'Getting worse',
    body: 'Wind.',
    level: 'Avoid',
    target: { screen: 'HourDetail' },
  };

  expect(addWarning([alert], worsening)).toEqual([{ ...alert, body: 'Until 10 AM.\nGetting worse: Wind.' }]);
});
