import { isDamageError } from '../databaseDamage';

// expo-sqlite writes the result code as a number on iOS, as a character on Android, and not at all for a script there.
it.each([
  [
    true,
    "Calling the 'stepAsync' function has failed\n→ Caused by: Error code 11: database disk image is malformed",
  ],
  [true, 'Error code \u001a: file is not a database'],
  [true, 'malformed database schema (expenses)'],
  [false, 'Error code 13: database or disk is full'],
  [false, 'Error code 1: malformed JSON'],
])('returns %s for %j', (expectedResult, message) => {
  expect(isDamageError(new Error(message))).toBe(expectedResult);
});
