import {generate} from '@react-native/codegen/lib/generators/modules/GenerateModuleJavaSpec';
import {TypeScriptParser} from '@react-native/codegen/lib/parsers/typescript/parser';
import {findCaptures, getFiles, KOTLIN_DIRECTORY, SPEC_DIRECTORY, subtract} from './readProject';

const KOTLIN_TYPES = {boolean: 'Boolean', double: 'Double'};

function toKotlinType(javaParameter) {
  const [, nullable, type] = /^(@Nullable )?(\w+)/.exec(javaParameter);
  return (KOTLIN_TYPES[type] ?? type) + (nullable ? '?' : '');
}

function listSignatures(text, pattern, getType) {
  return [...text.matchAll(pattern)].map(([, name, parameterList]) => {
    const parameters = parameterList.split(',').map(parameter => parameter.trim());
    return `${name}(${parameters.filter(Boolean).map(getType).join(', ')})`;
  });
}

/** Runs React Native's codegen, and describes the Java class that the Kotlin module must extend. */
function describeSpec({path, text}) {
  const schema = new TypeScriptParser().parseString(text, path);
  const [java] = generate('SidelightSpecs', schema, 'app.sidelight.specs').values();
  return {
    name: /Native(\w+)\.ts$/.exec(path)[1],
    registeredName: /NAME = "(\w+)"/.exec(java)[1],
    signatures: listSignatures(java, /public abstract \w+ (\w+)\(([^)]*)\)/g, toKotlinType),
    emitters: findCaptures(java, /void (emit\w+)\(/g),
    fields: listFields(schema),
  };
}

function listFields(node) {
  if (typeof node !== 'object' || node === null) {
    return [];
  }
  const ownFields = node.type === 'ObjectTypeAnnotation' ? node.properties : [];
  return [...ownFields.map(field => field.name), ...Object.values(node).flatMap(listFields)];
}

function compareModule(project, {name, registeredName, signatures, emitters, fields}) {
  const directory = `${KOTLIN_DIRECTORY}/${name.toLowerCase()}`;
  const kotlin = project[`${directory}/${name}Module.kt`] ?? '';
  if (!new RegExp(`class ${name}Module\\([^)]*\\) :\\s+Native${name}Spec\\(`).test(kotlin)) {
    return [`No ${name}Module extends Native${name}Spec`];
  }
  const overrides = listSignatures(kotlin, /override fun (\w+)\(([^)]*)\)/g, parameter =>
    parameter.replace(/^\w+: /, ''),
  );
  const bridgedOverrides = overrides.filter(signature => signature.endsWith('Promise)'));
  const packageStrings = getFiles(project, directory).flatMap(({text}) =>
    findCaptures(text, /"(\w+)"/g),
  );
  return [
    ...subtract([registeredName], [`Sidelight${name}`]).map(actual => `is named ${actual}`),
    ...subtract(signatures, overrides).map(signature => `does not implement ${signature}`),
    ...subtract(bridgedOverrides, signatures).map(signature => `has no spec for ${signature}`),
    ...emitters.filter(emit => !kotlin.includes(emit)).map(emit => `never calls ${emit}`),
    ...subtract(fields, packageStrings).map(field => `never uses the field ${field}`),
  ].map(problem => `${name}Module ${problem}`);
}

/** Compares each TurboModule spec with its Kotlin module and with the package's registrations. */
export function findModuleMismatches(project) {
  const specs = getFiles(project, SPEC_DIRECTORY).map(describeSpec);
  const specNames = specs.map(spec => spec.name);
  const moduleNames = findCaptures(Object.keys(project).join('\n'), /\/(\w+)Module\.kt$/gm);
  const registeredNames = findCaptures(
    project[`${KOTLIN_DIRECTORY}/SidelightPackage.kt`],
    /^ +Native(\w+)Spec\.NAME to ::\1Module,/gm,
  );
  return [
    ...specs.flatMap(spec => compareModule(project, spec)),
    ...subtract(specNames, registeredNames).map(name => `${name}Module is not registered`),
    ...subtract([...moduleNames, ...registeredNames], specNames).map(
      name => `${name}Module has no spec`,
    ),
  ];
}
