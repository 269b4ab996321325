import { lessonSchema, slotsSchema, type NewLesson, type Slot } from "@school-diary/core"
import { useClientId } from "../engine/useClientId"
import { useEngine } from "../engine/useEngine"
import { useRemoteQuery } from "../engine/useRemoteQuery"
import type { Query } from "../ui/query"

export function useFreePeriods(classGroupId: string | undefined, date: string): Query<Slot[]> {
	const query = useRemoteQuery(
		classGroupId ? `/classes/${classGroupId}/slots?date=${date}` : null,
		slotsSchema,
	)
	return { ...query, data: query.data?.slots.filter((slot) => slot.free) }
}

/** Needs the network. Resolves after the sync that brings the lesson. */
export function useAddLesson(): (lesson: Omit<NewLesson, "clientId">) => Promise<void> {
	const { connection, pull } = useEngine()
	const withClientId = useClientId()
	return async (lesson) => {
		await connection.ask({ method: "POST", path: "/lessons", body: withClientId(lesson) }, lessonSchema)
		await pull()
	}
}
