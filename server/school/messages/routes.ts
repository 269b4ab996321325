import {
	idParamsSchema,
	messageSchema,
	newMessageSchema,
	newThreadSchema,
	okSchema,
	pageQuerySchema,
	readUpToSchema,
	threadPageSchema,
	threadSchema,
	threadsSchema,
} from "@school-diary/core"
import type { School } from "../../plumbing/context"
import { OK, type Api } from "../../plumbing/http/api"
import { markThreadRead, postMessage, startThread } from "./send"
import { findThread, listThreads, readThread } from "./threads"

export function messageRoutes(api: Api, school: School): void {
	const { db } = school

	api.get(
		"/threads",
		{
			config: { access: "account" },
			schema: {
				summary: "The account's threads, with unread counts",
				querystring: pageQuerySchema,
				response: { 200: threadsSchema },
			},
		},
		({ viewer, query }) => listThreads(db, viewer.id, query.before),
	)

	api.post(
		"/threads",
		{
			config: { access: "teacher" },
			schema: {
				summary: "Start a thread with a student",
				body: newThreadSchema,
				response: { 200: threadSchema },
			},
		},
		({ viewer, body }) => school.write(() => startThread(school, viewer, body)),
	)

	api.get(
		"/threads/:id/messages",
		{
			config: { access: "account" },
			schema: {
				summary: "A thread's messages",
				params: idParamsSchema,
				querystring: pageQuerySchema,
				response: { 200: threadPageSchema },
			},
		},
		({ viewer, params, query }) => readThread(db, viewer.id, params.id, query.before),
	)

	api.post(
		"/threads/:id/messages",
		{
			config: { access: "account" },
			schema: {
				summary: "Reply in a thread",
				params: idParamsSchema,
				body: newMessageSchema,
				response: { 200: messageSchema },
			},
		},
		({ viewer, params, body }) =>
			school.write(() => postMessage(school, findThread(db, viewer.id, params.id).id, viewer.id, body)),
	)

	api.post(
		"/threads/:id/read",
		{
			config: { access: "account" },
			schema: {
				summary: "Mark a thread read up to a message",
				params: idParamsSchema,
				body: readUpToSchema,
				response: { 200: okSchema },
			},
		},
		async ({ viewer, params, body }) => {
			await school.write(() => markThreadRead(db, viewer.id, params.id, body.seq))
			return OK
		},
	)
}
