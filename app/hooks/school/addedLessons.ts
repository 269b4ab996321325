import {
	lessonSchema,
	okSchema,
	slotsSchema,
	type Lesson,
	type NewLesson,
	type Slot,
} from "@school-diary/core"
import { useState } from "react"
import { shownLog } from "../../services/school/logs/logBook"
import { logWrite } from "../../services/school/logs/logWrite"
import { Failure } from "../../services/sync/failure"
import { useDerived } from "../engine/useDerived"
import { useEngine } from "../engine/useEngine"
import { useKeptText, type KeptText } from "../engine/useLocalState"
import { useRemoteQuery } from "../engine/useRemoteQuery"
import type { Query } from "../ui/query"
import { useAction, type Action, type Asked } from "../ui/useAction"
import { useKeptLessons } from "./diary"

type LessonForm = Omit<NewLesson, "clientId">

export function useFreePeriods(classGroupId: string | undefined, date: string): Query<Slot[]> {
	const query = useRemoteQuery(
		classGroupId ? `/classes/${classGroupId}/slots?date=${date}` : null,
		slotsSchema,
	)
	return { ...query, data: query.data?.slots.filter((slot) => slot.free) }
}

/** The room of a lesson that is yet to be added. */
export function useTypedRoom(): KeptText {
	return useKeptText("addLesson/room")
}

/**
 * Needs the network. Every try has one `clientId`, so however the form changes after a lost reply, one lesson
 * is added. `added` is that lesson, once a later try or a sync tells of it. With no failure before it, `onAdded` is called.
 */
export function useAddLesson(
	chosen: Asked,
	onAdded: () => void,
	onFailed: () => void,
): { add: Action<[LessonForm]>; added: Lesson | undefined } {
	const engine = useEngine()
	const [clientId] = useState(() => engine.newId())
	const [isInDoubt, setInDoubt] = useState(false)
	const [answered, setAnswered] = useState<Lesson>()
	const synced = useKeptLessons().find(({ id }) => id === clientId)
	const add = useAction(async (form: LessonForm) => {
		try {
			const lesson = await engine.connection
				.ask({ method: "POST", path: "/lessons", body: { ...form, clientId } }, lessonSchema)
				.finally(engine.pull)
			if (isInDoubt) setAnswered(lesson)
			else onAdded()
		} catch (error) {
			if (error instanceof Failure && !error.isFinal) setInDoubt(true)
			onFailed()
			throw error
		}
	}, chosen)
	return { add, added: isInDoubt ? (synced ?? answered) : undefined }
}

/** Needs the network. The lesson's draft and unsent saves go with it, unless they hold a grade. */
export function useRemoveLesson({ id }: Lesson, onRemoved: () => void): Action<[]> {
	const engine = useEngine()
	const { connection, outbox, drafts, notices } = engine
	const hasGrades = useDerived([engine.cache.views, outbox, drafts], id, () =>
		shownLog(engine, id).entries.some(({ grade }) => grade !== null),
	)
	return useAction(async () => {
		if (hasGrades) throw new Failure("lesson_has_grades")
		// A save that arrived after the removal would bring the lesson back.
		await outbox.drain()
		await connection.ask({ method: "DELETE", path: `/lessons/${id}` }, okSchema)
		await outbox.discard(...outbox.itemsOf(logWrite, id))
		await Promise.all([drafts.set(id, undefined), notices.set(id, undefined)])
		onRemoved()
		await engine.pull()
	}, [hasGrades])
}
