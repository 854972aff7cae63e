import { createCodeEmail } from './codeEmail';

const email = createCodeEmail('004217');

test.each(['subject', 'text', 'html'])(
  'the %s contains the code with its leading zeros',
  (part) => {
    expect(email[part]).toContain('004217');
  },
);

test('the HTML loads nothing and links nowhere', () => {
  expect(email.html).not.toMatch(/src=|href=|url\(/);
});
