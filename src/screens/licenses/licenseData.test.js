import {spawnSync} from 'node:child_process';
import {dependencies} from '../../../package.json';
import {libraries} from './licenseData.json';

test('the data is what the generator gives for the current dependencies', () => {
  const result = spawnSync(process.execPath, ['scripts/licenses.mjs', '--check'], {
    encoding: 'utf8',
  });

  expect(result).toMatchObject({status: 0, stderr: ''});
});

test('every direct dependency is listed', () => {
  const names = libraries.map(({name}) => name);

  expect(names).toEqual(expect.arrayContaining(Object.keys(dependencies)));
});
