import { expect, test } from 'vitest';
import { emailSchema, handleSchema, signInCodeSchema } from './account';

test('normalises the case and padding of an email address', () => {
  expect(emailSchema.parse(' Jan@Example.COM ')).toBe('jan@example.com');
});

test.each(['jan', 'jan@example.com\nBcc: x@example.com', 'a@b.com, c@d.com'])('rejects the email %j', (email) => {
  expect(emailSchema.safeParse(email).success).toBe(false);
});

test('removes spaces from a sign-in code', () => {
  expect(signInCodeSchema.parse('123 456')).toBe('123456');
});

test('normalises the case and at sign of a handle', () => {
  expect(handleSchema.parse('@Apex_Hunter')).toBe('apex_hunter');
});

test.each(['ab', 'a'.repeat(21), 'apex hunter', 'äpex'])('rejects the handle %j', (handle) => {
  expect(handleSchema.safeParse(handle).success).toBe(false);
});
