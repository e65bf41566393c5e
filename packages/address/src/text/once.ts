/** Builds a value on first use and keeps it. */
export function once<Value extends object>(build: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= build());
}
