import {
	announcementEditSchema,
	announcementSchema,
	idParamsSchema,
	newAnnouncementSchema,
	okSchema,
} from "@school-diary/core"
import type { School } from "../../plumbing/context"
import { OK, type Api } from "../../plumbing/http/api"
import { readContextOf } from "../classes/readContext"
import { findAnnouncement } from "./board"
import { deleteAnnouncement, editAnnouncement, publishAnnouncement, requireHomeroom } from "./publish"

export function announcementRoutes(api: Api, school: School): void {
	api.post(
		"/announcements",
		{
			config: { access: "teacher" },
			schema: {
				summary: "Announce to the teacher's homeroom class",
				body: newAnnouncementSchema,
				response: { 200: announcementSchema },
			},
		},
		({ viewer, body: { clientId: id, ...content } }) =>
			school.write(() => {
				const context = readContextOf(school, viewer)
				requireHomeroom(context, content.classGroupId)
				publishAnnouncement(school, { id, authorId: viewer.id, ...content })
				return findAnnouncement(context, id, { evenDeleted: true })
			}),
	)

	api.put(
		"/announcements/:id",
		{
			config: { access: "teacher" },
			schema: {
				summary: "Edit an announcement",
				params: idParamsSchema,
				body: announcementEditSchema,
				response: { 200: announcementSchema },
			},
		},
		({ viewer, params, body }) =>
			school.write(() => {
				const context = readContextOf(school, viewer)
				editAnnouncement(context, params.id, body)
				return findAnnouncement(context, params.id, { evenDeleted: true })
			}),
	)

	api.delete(
		"/announcements/:id",
		{
			config: { access: "teacher" },
			schema: { summary: "Delete an announcement", params: idParamsSchema, response: { 200: okSchema } },
		},
		async ({ viewer, params }) => {
			await school.write(() => deleteAnnouncement(readContextOf(school, viewer), params.id))
			return OK
		},
	)
}
