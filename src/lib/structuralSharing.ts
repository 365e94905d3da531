type PlainObject = Record<string, unknown>;

function isPlainObject(value: unknown): value is PlainObject {
  return typeof value === 'object' && value !== null && Object.getPrototypeOf(value) === Object.prototype;
}

function hasSameElements(first: unknown[], second: unknown[]): boolean {
  return first.length === second.length && first.every((element, index) => Object.is(element, second[index]));
}

/** An element with an `id` is matched by it, because an inserted or deleted row shifts the index of the others. */
function getElementKey(element: unknown, index: number): string | number {
  return isPlainObject(element) && typeof element.id === 'string' ? element.id : index;
}

function reuseElements(previous: unknown[], next: unknown[]): unknown[] {
  const previousElements = new Map(
    previous.map((element, index) => [getElementKey(element, index), element]),
  );
  const elements = next.map((element, index) =>
    reuseUnchangedValues(previousElements.get(getElementKey(element, index)), element),
  );
  return hasSameElements(previous, elements) ? previous : elements;
}

function reuseProperties(previous: PlainObject, next: PlainObject): PlainObject {
  const keys = Object.keys(next);
  const values = keys.map((key) => reuseUnchangedValues(previous[key], next[key]));
  if (hasSameElements(Object.keys(previous), keys) && hasSameElements(Object.values(previous), values))
    return previous;
  return Object.fromEntries(keys.map((key, index) => [key, values[index]]));
}

/**
 * Returns a value equal to `next` in which each array and plain object that is unchanged since `previous` keeps
 * its previous identity, so that React skips the components that show it. A class instance, such as a Map, is
 * compared by identity only.
 */
export function reuseUnchangedValues<Value>(previous: unknown, next: Value): Value {
  if (previous === next) return next;
  if (Array.isArray(previous) && Array.isArray(next)) return reuseElements(previous, next) as Value;
  if (isPlainObject(previous) && isPlainObject(next)) return reuseProperties(previous, next) as Value;
  return next;
}
