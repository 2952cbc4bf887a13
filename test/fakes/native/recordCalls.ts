type NativeMethods = Record<string, (...parameters: never[]) => unknown>;

export type RecordedModule<T extends NativeMethods> = {
  [Name in keyof T]: jest.Mock<ReturnType<T[Name]>, Parameters<T[Name]>>;
};

/** Wraps each method in a mock that also appends "moduleName.methodName" to `callLog`. */
export function recordCalls<T extends NativeMethods>(
  callLog: string[],
  moduleName: string,
  methods: T,
): RecordedModule<T> {
  const entries = Object.entries(methods).map(([methodName, method]) => [
    methodName,
    jest.fn((...parameters: never[]) => {
      callLog.push(`${moduleName}.${methodName}`);
      return method(...parameters);
    }),
  ]);
  return Object.fromEntries(entries) as RecordedModule<T>;
}
