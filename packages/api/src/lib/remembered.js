/** `make`, run once for each key. None is forgotten, so one that lives long takes only fixed keys. */
export function remembered(make) {
  const made = new Map();
  return (key) => made.get(key) ?? made.set(key, make(key)).get(key);
}
