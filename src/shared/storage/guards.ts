export type Guard<T> = (value: unknown) => value is T;

export const isBoolean: Guard<boolean> = (value) => typeof value === 'boolean';

export const isText: Guard<string> = (value) => typeof value === 'string';

export const isNumber: Guard<number> = (value): value is number => Number.isFinite(value);

export const isCount: Guard<number> = (value): value is number =>
  Number.isSafeInteger(value) && (value as number) >= 0;

export const isIsoTime: Guard<string> = (value): value is string =>
  isText(value) && !Number.isNaN(Date.parse(value));

export function oneOf<const T>(...options: T[]): Guard<T> {
  return (value): value is T => options.includes(value as T);
}

export function orNull<T>(guard: Guard<T>): Guard<T | null> {
  return (value) => value === null || guard(value);
}

/** For a field that an earlier release did not store. */
export function optional<T>(guard: Guard<T>): Guard<T | undefined> {
  return (value) => value === undefined || guard(value);
}

export function listOf<T>(guard: Guard<T>): Guard<T[]> {
  return (value): value is T[] => Array.isArray(value) && value.every(guard);
}

export function shape<T>(fields: { [Field in keyof T]-?: Guard<T[Field]> }): Guard<T> {
  const checks = Object.entries<Guard<unknown>>(fields);
  return (value): value is T =>
    typeof value === 'object' &&
    value !== null &&
    checks.every(([field, guard]) => guard((value as Record<string, unknown>)[field]));
}
