import { extractCode } from './sign-in-code';

test.each([
  ['12', '12'],
  ['123 456', '123456'],
  ['1234567', '123456'],
  ['١٢٣٤٥٦', '123456'],
  ['Valid for 10 minutes: 123456.', '123456'],
])('the input %j gives the code %s', (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});
