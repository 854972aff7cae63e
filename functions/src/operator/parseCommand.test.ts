import { parseCommand } from './parseCommand';

const parseLine = (line) => parseCommand(line.split(' '), Date.UTC(2027, 0, 15, 12));

test.each([
  ['grant Ada@Example.com --project demo', true, null],
  ['grant ada@example.com --project demo --until 2027-01-15', true, Date.UTC(2027, 0, 16)],
  ['--project=demo revoke ada@example.com', false, null],
])('parses "%s"', (line, isPremium, validUntil) => {
  expect(parseLine(line)).toEqual({
    projectId: 'demo',
    email: 'ada@example.com',
    isPremium,
    validUntil,
  });
});

test.each([
  ['--help', 'Usage'],
  ['grant ada@example.com', 'Usage'],
  ['give ada@example.com --project demo', 'Usage'],
  ['grant ada@example.com eve@example.com --project demo', 'Usage'],
  ['revoke ada@example.com --project demo --until 2028-01-01', 'Usage'],
  ['grant ada --project demo', 'not an email address'],
  ['grant ada@example.com --project demo --until 2028-02-30', 'not a date'],
  ['grant ada@example.com --project demo --until 01/02/2028', 'not a date'],
  ['grant ada@example.com --project demo --until soon', 'not a date'],
  ['grant ada@example.com --project demo --until 2027-01-14', 'in the past'],
])('rejects "%s" with "%s"', (line, expectedMessage) => {
  expect(() => parseLine(line)).toThrow(expectedMessage);
});
