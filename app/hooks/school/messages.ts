import type { Homeroom, HomeroomTeacher, RosterMember, ThreadPage } from "@school-diary/core"
import { useEffect } from "react"
import { homeroomThreadWrite, messageWrite, studentThreadWrite } from "../../services/school/messages"
import { markThreadShown, unreadByThread } from "../../services/school/reading"
import type { ShownItem } from "../../services/sync/queuedWrite"
import { engineOf, type Account } from "../../stores/session"
import { useDerived } from "../engine/useDerived"
import { useDraft, type Draft } from "../engine/useDraft"
import { useAccount, useEngine } from "../engine/useEngine"
import { usePagedView } from "../engine/usePagedView"
import { useSavedView } from "../engine/useView"
import type { PagedQuery, Query } from "../ui/query"
import { useIsOnScreen } from "../ui/useVisibility"

export { useHasDraft } from "../engine/useDraft"

export type TitledDraft = Draft<"title" | "body">

const UNWRITTEN = { title: "", body: "" }

/** Each thread's `unread` is this phone's. */
export function useThreads(): PagedQuery<ShownItem<"threads">> {
	const engine = useEngine()
	const query = usePagedView("threads")
	const unread = useDerived([engine.cache.views, engine.reading], engine, () => unreadByThread(engine))
	return { ...query, data: query.data?.map((thread) => ({ ...thread, unread: unread[thread.id] ?? 0 })) }
}

/** The messages that this phone has not shown, in all the given accounts together. */
export function useUnreadMessageCountOf(accounts: readonly Account[]): number {
	const engines = accounts.map(({ user }) => engineOf(user.id))
	return useDerived(
		engines.flatMap((engine) => [engine.cache.views, engine.reading]),
		engines.map(({ userId }) => userId).join(),
		() =>
			engines
				.flatMap((engine) => Object.values(unreadByThread(engine)))
				.reduce((sum, unread) => sum + unread, 0),
	)
}

export function useUnreadMessageCount(): number {
	return useUnreadMessageCountOf([useAccount()])
}

/** A thread's messages, newest first. They count as read while the caller is in view. */
export function useThread(
	threadId: string,
): PagedQuery<ShownItem<"thread">> & { thread: ThreadPage["thread"] | undefined; isClosed: boolean } {
	const engine = useEngine()
	const isOnScreen = useIsOnScreen()
	const page = useSavedView("thread", threadId).data
	useEffect(() => {
		if (isOnScreen && page) markThreadShown(engine, page)
	}, [engine, isOnScreen, page])
	return { ...usePagedView("thread", threadId), thread: page?.thread, isClosed: !!page?.closed }
}

export function useHomeroom(): Query<Homeroom> {
	return useSavedView("homeroom")
}

export function useDraftToHomeroom(teacher: HomeroomTeacher): TitledDraft {
	return useDraft("homeroom", UNWRITTEN, {
		write: homeroomThreadWrite,
		payloadOf: ({ title: subject, body }, threadId) => ({ threadId, teacher, subject, body }),
	})
}

/** Sends a refused first message to the class's new homeroom teacher. */
export function useReaddress(threadId: string): (teacher: HomeroomTeacher) => Promise<void> {
	const engine = useEngine()
	return async (teacher) => {
		const [refused] = engine.outbox.itemsOf(homeroomThreadWrite, threadId)
		if (refused)
			await engine.queue(homeroomThreadWrite, { ...refused.payload, teacher }, () =>
				engine.outbox.discard(refused),
			)
	}
}

export function useDraftToStudent({ studentId, displayName }: RosterMember): TitledDraft {
	return useDraft(studentId, UNWRITTEN, {
		write: studentThreadWrite,
		payloadOf: ({ title: subject, body }, threadId) => ({ threadId, studentId, displayName, subject, body }),
	})
}

export function useReplyDraft(threadId: string): Draft<"reply"> {
	return useDraft(
		threadId,
		{ reply: "" },
		{
			write: messageWrite,
			payloadOf: ({ reply: body }) => ({ threadId, body }),
		},
	)
}
