/** Replaces each value with one of the same type, which `Object.fromEntries` cannot express. */
function mapValues<Source extends object>(
  source: Source,
  transform: (value: Source[keyof Source], key: string) => unknown,
): Source {
  const entries = Object.entries(source).map(([key, value]) => [key, transform(value, key)]);
  return Object.fromEntries(entries);
}

type Method = (...args: unknown[]) => unknown;

/** Wraps every function of every module in `modules`. */
export function wrapMethods<Modules extends object>(
  modules: Modules,
  wrap: (method: Method, moduleName: string, methodName: string) => Method,
): Modules {
  return mapValues(modules, (module, moduleName) =>
    mapValues(module as Record<string, Method>, (method, methodName) =>
      wrap(method, moduleName, methodName),
    ),
  );
}

export function isQuery(methodName: string): boolean {
  return /^(get|is|has|list|find|read)[A-Z]/.test(methodName);
}
