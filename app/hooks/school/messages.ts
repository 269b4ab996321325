import {
	threadSchema,
	type AnnouncementText,
	type Homeroom,
	type HomeroomTeacher,
	type NewThread,
	type Thread,
	type ThreadPage,
} from "@school-diary/core"
import { useEffect } from "react"
import { homeroomThreadWrite, messageWrite, type FirstMessage } from "../../services/school/messages"
import { markThreadShown, unreadByThread } from "../../services/school/reading"
import type { ShownItem } from "../../services/sync/queuedWrite"
import { engineOf, type Account } from "../../stores/session"
import { useClientId } from "../engine/useClientId"
import { useDerived } from "../engine/useDerived"
import { useAccount, useEngine } from "../engine/useEngine"
import { useKeptText, type KeptText } from "../engine/useLocalState"
import { usePagedView } from "../engine/usePagedView"
import { useSavedView } from "../engine/useView"
import type { PagedQuery, Query } from "../ui/query"
import { useIsOnScreen } from "../ui/useVisibility"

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
): PagedQuery<ShownItem<"thread">> & { thread: ThreadPage["thread"] | undefined } {
	const engine = useEngine()
	const isOnScreen = useIsOnScreen()
	const page = useSavedView("thread", threadId).data
	useEffect(() => {
		if (isOnScreen && page) markThreadShown(engine, page)
	}, [engine, isOnScreen, page])
	return { ...usePagedView("thread", threadId), thread: page?.thread }
}

export function useHomeroom(): Query<Homeroom> {
	return useSavedView("homeroom")
}

export function useWriteToHomeroom(): (first: Omit<FirstMessage, "threadId">) => Promise<void> {
	const engine = useEngine()
	return (first) => engine.queue(homeroomThreadWrite, { ...first, threadId: engine.newId() })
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

export function useSendMessage(threadId: string): (body: string) => Promise<void> {
	const engine = useEngine()
	return (body) => engine.queue(messageWrite, { threadId, body })
}

/** Needs the network. */
export function useStartThread(): (first: Omit<NewThread, "clientId">) => Promise<Thread> {
	const { connection, pull } = useEngine()
	const withClientId = useClientId()
	return async (first) => {
		const thread = await connection.ask(
			{ method: "POST", path: "/threads", body: withClientId(first) },
			threadSchema,
		)
		void pull()
		return thread
	}
}

export function useReplyDraft(threadId: string): KeptText {
	return useKeptText(`reply/${threadId}`)
}

/** What has been typed of a first message or an announcement, by the id of whom or what it is for. */
export function useTitledDraft(id: string, initial?: AnnouncementText): { title: KeptText; body: KeptText } {
	return { title: useKeptText(`title/${id}`, initial?.title), body: useKeptText(`body/${id}`, initial?.body) }
}
