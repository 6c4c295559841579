import { parseZipInput } from './zipInput';

it.each([
  '02766',
  ' 02766 ',
  '02766-1234',
  '02766 1234',
  '027661234',
  '02766\u20131234',
  '\u202A02766\u202C',
  '０２７６６',
  '027 66',
])('reads %j as 02766', (text) => {
  expect(parseZipInput(text)).toEqual({ isValid: true, value: '02766' });
});

it.each([
  ['', /Enter a 5-digit/],
  ['12ab', /digits only/],
  ['2766', /has 5 digits/],
  ['027661', /has 5 digits/],
])('rejects %j with the cause', (text, message) => {
  expect(parseZipInput(text)).toEqual({ isValid: false, message: expect.stringMatching(message) });
});
