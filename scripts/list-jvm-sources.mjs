// Prints the Kotlin sources that compile on a plain JVM: those that import only the Java and Kotlin
// libraries, and use no declaration of a source that imports anything else.
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

const SOURCE_DIRECTORY = 'android/app/src/main/java';
const COMMENT_OR_STRING = /\/\*[\s\S]*?\*\/|\/\/.*|"(?:[^"\\\n]|\\.)*"/g;
const TOP_LEVEL_DECLARATION =
  /^(?!private )(?:\w+ )*(?:class|interface|object|typealias|fun|val) (\w+)\b(?!\.)/gm;

function readSource(path) {
  const code = readFileSync(path, 'utf8').replace(COMMENT_OR_STRING, '');
  const packageName = /^package (\S+)/m.exec(code)[1];
  const qualify = name => `${packageName}.${name}`;
  return {
    path,
    imports: [...code.matchAll(/^import (\S+)/gm)].map(match => match[1]),
    declarations: [...code.matchAll(TOP_LEVEL_DECLARATION)].map(match => qualify(match[1])),
    // A declaration of the same package is used without an import.
    localReferences: new Set(code.match(/(?<![.\w])\w+/g).map(qualify)),
  };
}

function selectJvmSources(allSources, candidates) {
  const available = candidates.flatMap(source => source.declarations);
  const unavailable = allSources
    .flatMap(source => source.declarations)
    .filter(name => !available.includes(name));
  const isImportAvailable = name =>
    /^(java|kotlin)\./.test(name) || available.some(known => `${name}.`.startsWith(`${known}.`));
  const remaining = candidates.filter(
    source =>
      source.imports.every(isImportAvailable) &&
      !unavailable.some(name => source.localReferences.has(name)),
  );
  return remaining.length < candidates.length ? selectJvmSources(allSources, remaining) : remaining;
}

const sources = readdirSync(SOURCE_DIRECTORY, {recursive: true})
  .filter(path => path.endsWith('.kt'))
  .map(path => readSource(join(SOURCE_DIRECTORY, path)));

for (const source of selectJvmSources(sources, sources)) {
  console.log(source.path);
}
