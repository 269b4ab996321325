import {
	idParamsSchema,
	messageSchema,
	newHomeroomThreadSchema,
	newMessageSchema,
	newThreadSchema,
	okSchema,
	readUpToSchema,
	threadSchema,
} from "@school-diary/core"
import type { School } from "../../plumbing/context"
import { OK, type Api } from "../../plumbing/http/api"
import { markThreadRead, replyInThread, startHomeroomThread, startThread } from "./send"

export function messageRoutes(api: Api, school: School): void {
	const { db } = school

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

	api.post(
		"/homeroom/threads",
		{
			config: { access: "student" },
			schema: {
				summary: "Start a thread with the homeroom teacher",
				body: newHomeroomThreadSchema,
				response: { 200: threadSchema },
			},
		},
		({ viewer, body }) => school.write(() => startHomeroomThread(school, viewer, body)),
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
		({ viewer, params, body }) => school.write(() => replyInThread(school, viewer.id, params.id, body)),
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
