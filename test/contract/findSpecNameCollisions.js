import {readdirSync, readFileSync} from 'node:fs';
import {join, parse} from 'node:path';
import {getFiles, ROOT_DIRECTORY, SPEC_DIRECTORY} from './readProject';

function readPackageJson(directory) {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
}

/** The names, without extension, of the files that codegen reads in `packageName`. */
function listCodegenInputNames(packageName) {
  const directory = join(ROOT_DIRECTORY, 'node_modules', packageName);
  const {codegenConfig} = readPackageJson(directory);
  const configs = codegenConfig ? (codegenConfig.libraries ?? [codegenConfig]) : [];
  return configs
    .flatMap(({jsSrcsDir}) => readdirSync(join(directory, jsSrcsDir), {recursive: true}))
    .map(path => parse(path).name);
}

/**
 * Codegen names a spec's C++ class after its file, and puts every package's classes in one
 * namespace. Two specs with the same file name therefore fail the native build.
 */
export function findSpecNameCollisions(project) {
  const specNames = getFiles(project, SPEC_DIRECTORY).map(({path}) => parse(path).name);
  return Object.keys(readPackageJson(ROOT_DIRECTORY).dependencies).flatMap(packageName =>
    listCodegenInputNames(packageName)
      .filter(name => specNames.includes(name))
      .map(name => `${name} is also a spec of ${packageName}`),
  );
}
