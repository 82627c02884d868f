/** `make`, run once for each key. Only for keys that the code fixes: none is ever forgotten. */
export function remembered(make) {
  const made = new Map();
  return (key) => made.get(key) ?? made.set(key, make(key)).get(key);
}
