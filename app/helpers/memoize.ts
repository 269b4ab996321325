/** Makes each key's value once, and keeps it for good. So it is for keys of which there are few. */
export function memoize<Key, Value>(make: (key: Key) => Value): (key: Key) => Value {
	const made = new Map<Key, Value>()
	return (key) => {
		if (!made.has(key)) made.set(key, make(key))
		return made.get(key) as Value
	}
}
