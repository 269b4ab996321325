import {
	announcementEditSchema,
	announcementSchema,
	announcementsSchema,
	idParamsSchema,
	newAnnouncementSchema,
	okSchema,
	pageQuerySchema,
} from "@school-diary/core"
import type { School } from "../../plumbing/context"
import { OK, type Api } from "../../plumbing/http/api"
import { readingOf } from "../../plumbing/sync/source"
import { findAnnouncement, listAnnouncements } from "./board"
import { deleteAnnouncement, editAnnouncement, publishAnnouncement, requireHomeroom } from "./publish"

export function announcementRoutes(api: Api, school: School): void {
	api.get(
		"/announcements",
		{
			config: { access: "account" },
			schema: {
				summary: "The announcements of the school and of the account's class",
				querystring: pageQuerySchema,
				response: { 200: announcementsSchema },
			},
		},
		({ viewer, query }) => listAnnouncements(readingOf(school, viewer), query.before),
	)

	api.get(
		"/announcements/:id",
		{
			config: { access: "account" },
			schema: { summary: "One announcement", params: idParamsSchema, response: { 200: announcementSchema } },
		},
		({ viewer, params }) => findAnnouncement(readingOf(school, viewer), params.id),
	)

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
				const reading = readingOf(school, viewer)
				requireHomeroom(reading, content.classGroupId)
				publishAnnouncement(school, { id, authorId: viewer.id, ...content })
				return findAnnouncement(reading, id, { evenDeleted: true })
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
				const reading = readingOf(school, viewer)
				editAnnouncement(reading, params.id, body)
				return findAnnouncement(reading, params.id, { evenDeleted: true })
			}),
	)

	api.delete(
		"/announcements/:id",
		{
			config: { access: "teacher" },
			schema: { summary: "Delete an announcement", params: idParamsSchema, response: { 200: okSchema } },
		},
		async ({ viewer, params }) => {
			await school.write(() => deleteAnnouncement(readingOf(school, viewer), params.id))
			return OK
		},
	)
}
