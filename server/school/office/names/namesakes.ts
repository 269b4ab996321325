import { groupBy } from "@school-diary/core"
import { areAlike, likenessKeys, parseName, type Name } from "./likeness"

/** Finds people by a like name, without comparing everyone with everyone. */
export class Namesakes<Person> {
	private readonly byKey: Map<string, { person: Person; name: Name }[]>

	constructor(people: readonly Person[], nameOf: (person: Person) => string) {
		const filed = people.flatMap((person) => {
			const name = parseName(nameOf(person))
			return likenessKeys(name).map((key) => ({ key, person, name }))
		})
		this.byKey = groupBy(filed, ({ key }) => key)
	}

	like(name: Name, most: number): Person[] {
		const found = new Set<Person>()
		for (const key of likenessKeys(name))
			for (const other of this.byKey.get(key) ?? []) {
				if (found.size === most) break
				if (areAlike(name, other.name)) found.add(other.person)
			}
		return [...found]
	}
}
