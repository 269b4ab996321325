import {
	threadSchema,
	type AnnouncementText,
	type NewThread,
	type Thread,
	type ThreadPage,
} from "@school-diary/core"
import { messageWrite } from "../../services/school/messages"
import type { ShownItem } from "../../services/sync/queuedWrite"
import { useClientId } from "../engine/useClientId"
import { useEngine } from "../engine/useEngine"
import { useKeptText, type KeptText } from "../engine/useLocalState"
import { usePagedView } from "../engine/usePagedView"
import { useReadReceipt } from "../engine/useReadReceipt"
import { useSavedView } from "../engine/useView"
import type { PagedQuery } from "../ui/query"

export function useThreads(): PagedQuery<Thread> {
	return usePagedView("threads")
}

export function useUnreadMessageCount(): number | undefined {
	return useSavedView("threads").data?.threads.reduce((sum, thread) => sum + thread.unread, 0)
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
