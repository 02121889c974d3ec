import {readFileSync} from 'node:fs';

test('docs/permissions.md names every permission of the release', () => {
  const documentText = readFileSync('docs/permissions.md', 'utf8');
  const permissions = readFileSync('android/release-permissions.txt', 'utf8').trim().split('\n');

  const missingPermissions = permissions.filter(
    permission => !documentText.includes(`\`${permission.replace('android.permission.', '')}\``),
  );

  expect(missingPermissions).toEqual([]);
});
