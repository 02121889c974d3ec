import Metro from 'metro';
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join, relative} from 'node:path';
import {fileURLToPath} from 'node:url';

export const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

// Babel plugins read it. React Native's bundle command sets it in the same way.
process.env.NODE_ENV = 'production';

/**
 * Bundles `entry` for an Android release into `build/<name>.bundle`, as Gradle does.
 * `modulePaths[id]` is the source file of the module with that id.
 */
export async function buildBundle({entry, name, isMinified = false}) {
  const modulePaths = [];
  const moduleIds = new Map();
  function getModuleId(path) {
    if (!moduleIds.has(path)) {
      moduleIds.set(path, modulePaths.push(relative(PROJECT_DIRECTORY, path)) - 1);
    }
    return moduleIds.get(path);
  }

  const config = Metro.mergeConfig(await Metro.loadConfig({cwd: PROJECT_DIRECTORY}), {
    // Metro's cache key leaves out Babel's configuration, which changes the sizes.
    cacheVersion: readFileSync(join(PROJECT_DIRECTORY, 'babel.config.js'), 'utf8'),
    reporter: {update() {}},
    serializer: {createModuleIdFactory: () => getModuleId},
  });
  const {code} = await Metro.runBuild(config, {entry, platform: 'android', minify: isMinified});
  const path = join(PROJECT_DIRECTORY, 'build', `${name}.bundle`);
  mkdirSync(join(PROJECT_DIRECTORY, 'build'), {recursive: true});
  writeFileSync(path, code);
  return {path, code, modulePaths};
}
