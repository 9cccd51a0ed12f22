/**
 * Applies `transform` to every object nested in the JSON `value`, innermost first.
 * A part in which `transform` changed nothing keeps its identity.
 */
export function mapObjects(value: unknown, transform: (object: object) => object): unknown {
  if (typeof value !== 'object' || value === null) return value;

  if (Array.isArray(value)) {
    const items = value.map((item) => mapObjects(item, transform));
    return items.some((item, index) => item !== value[index]) ? items : value;
  }

  let result = value;
  for (const key in value) {
    const child = value[key as keyof typeof value];
    const mappedChild = mapObjects(child, transform);
    if (mappedChild !== child) result = { ...result, [key]: mappedChild };
  }
  return transform(result);
}
