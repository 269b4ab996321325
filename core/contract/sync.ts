import { z } from "zod"
import { instantSchema } from "./common"
import { VIEW_FORMAT } from "./views"

export const syncQuerySchema = z.object({ since: z.string().max(400).optional() })

export const syncPageSchema = z.object({
	/** New and changed views by key. Each has the shape of its own read. */
	views: z.record(z.string(), z.unknown()),
	/** A phone cannot read the views of a server older than itself. */
	format: z.int().min(VIEW_FORMAT),
	/** Keys of views that went. */
	gone: z.array(z.string()),
	/** When not null, every key that the account still keeps: the phone drops the rest. */
	keep: z.array(z.string()).nullable(),
	cursor: z.string(),
	/** Changes when the school is restored from a backup, after which a log's version may be lower. */
	epoch: z.string(),
	/** Whether another page waits at `cursor`. */
	more: z.boolean(),
	serverTime: instantSchema,
})

/** A socket's first and only message. A token in the address would end up in proxies' logs. */
export const socketHelloSchema = z.object({ token: z.string().min(1).max(200) })

export const SOCKET_EVENTS = ["ready", "changed", "grade.new", "message.new", "device.revoked"] as const
/** An event carries no data: it tells the phone to sync, so a repeated or lost one does no harm. */
export const socketEventSchema = z.object({ type: z.enum(SOCKET_EVENTS) })
/** The close code of a socket whose token is missing, expired or revoked. */
export const SOCKET_UNAUTHORIZED = 4401

export type SyncPage = z.infer<typeof syncPageSchema>
export type SocketEvent = z.infer<typeof socketEventSchema>
