import type { Lesson } from "@school-diary/core"
import { valuesOf } from "../sync/persistedMap"
import type { OutboxItem, WriteSummary } from "../sync/queuedWrite"
import type { LogEngine } from "./logs/logEngine"

export interface Unsent {
	lessons: Lesson[]
	texts: (Exclude<WriteSummary, { lesson: unknown }> & { item: OutboxItem })[]
}

/** All that the server does not have yet, oldest first. A lesson stands once, however many saves it has. */
export function unsentIn(engine: LogEngine): Unsent {
	const queued = engine.outbox
		.items()
		.map((item) => ({ item, ...engine.writeOf(item).summary(item.payload) }))
	const drafted = valuesOf(engine.drafts.store.getState()).map(({ lesson }) => lesson)
	const lessons = [...queued.flatMap((one) => ("lesson" in one ? [one.lesson] : [])), ...drafted]
	return {
		lessons: [...new Map(lessons.map((lesson) => [lesson.id, lesson])).values()],
		texts: queued.flatMap((one) => ("lesson" in one ? [] : [one])),
	}
}

export function countUnsent(engines: readonly LogEngine[]): number {
	return engines.map(unsentIn).reduce((sum, { lessons, texts }) => sum + lessons.length + texts.length, 0)
}
