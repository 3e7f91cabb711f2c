export function keepWhere<Value>(
  table: Record<string, Value>,
  keep: (value: Value, id: string) => boolean,
): Record<string, Value> {
  return Object.fromEntries(Object.entries(table).filter(([id, value]) => keep(value, id)));
}

export function mapValues<Value>(
  table: Record<string, Value>,
  change: (value: Value, id: string) => Value,
): Record<string, Value> {
  return Object.fromEntries(Object.entries(table).map(([id, value]) => [id, change(value, id)]));
}
