import {
	threadSchema,
	type AnnouncementText,
	type NewThread,
	type Thread,
	type ThreadPage,
} from "@school-diary/core"
import { messageWrite } from "../../services/school/messages"
import type { ShownItem } from "../../services/sync/queuedWrite"
import { engineOf, type Account } from "../../stores/session"
import { useClientId } from "../engine/useClientId"
import { useDerived } from "../engine/useDerived"
import { useAccount, useEngine } from "../engine/useEngine"
import { useKeptText, type KeptText } from "../engine/useLocalState"
import { usePagedView } from "../engine/usePagedView"
import { useReadReceipt } from "../engine/useReadReceipt"
import { useSavedView } from "../engine/useView"
import type { PagedQuery } from "../ui/query"

export function useThreads(): PagedQuery<Thread> {
	return usePagedView("threads")
}

/** The messages that this phone has not shown, in all the given accounts together. */
export function useUnreadMessageCountOf(accounts: readonly Account[]): number {
	const engines = accounts.map(({ user }) => engineOf(user.id))
	return useDerived(
		engines.flatMap((engine) => [engine.cache.views]),
		engines.map(({ userId }) => userId).join(),
		() =>
			engines
				.flatMap(({ cache }) => cache.get("threads")?.threads ?? [])
				.reduce((sum, thread) => sum + thread.unread, 0),
	)
}

export function useUnreadMessageCount(): number {
	return useUnreadMessageCountOf([useAccount()])
}

/** A thread's messages, newest first. They count as read while the caller is in view. */
export function useThread(
	threadId: string,
): PagedQuery<ShownItem<"thread">> & { thread: ThreadPage["thread"] | undefined } {
	const { userId } = useEngine()
	const messages = usePagedView("thread", threadId)
	useReadReceipt(`/threads/${threadId}/read`, messages.data?.find(({ authorId }) => authorId !== userId)?.seq)
	return { ...messages, thread: useSavedView("thread", threadId).data?.thread }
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
