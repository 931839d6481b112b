/** Returns a getter that calls `create` on first use. Large dictionaries then cost nothing at start-up. */
export function createLazyValue<Value>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}
