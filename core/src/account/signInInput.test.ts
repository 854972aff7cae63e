import { extractCodeDigits, parseEmail } from './signInInput';

test.each([
  [' Ada@Example.COM\n', 'ada@example.com'],
  ['ａｄａ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'ada@example.com'],
  ["o'brien+silk@mail.example.co.uk", "o'brien+silk@mail.example.co.uk"],
  ['ada@example', null],
  ['ada@example.com\nbcc: grace@example.com', null],
  [42, null],
])('parseEmail(%j) returns %j', (text, expectedEmail) => {
  expect(parseEmail(text)).toBe(expectedEmail);
});

test.each([
  ['482', '482'],
  ['482 917', '482917'],
  ['４８２９１７', '482917'],
  ['Your code is 482917. It expires in 10 minutes.', '482917'],
])('extractCodeDigits(%j) returns %j', (text, expectedDigits) => {
  expect(extractCodeDigits(text)).toBe(expectedDigits);
});
