import { z } from "zod"
import { idSchema, instantSchema, pageQuerySchema, pageSchema } from "./common"
import { bodySchema, titleSchema } from "./messages"
import { defineView } from "./view"

export const announcementSchema = z.object({
	id: idSchema,
	/** Both are null for the school office. */
	authorId: idSchema.nullable(),
	authorName: z.string().nullable(),
	/** Null for the whole school. */
	classGroupId: idSchema.nullable(),
	title: z.string(),
	body: z.string(),
	publishedAt: instantSchema,
})
export const announcementsSchema = pageSchema.extend({ announcements: z.array(announcementSchema) })
export const announcementTextSchema = z.object({ title: titleSchema, body: bodySchema })
export const announcementEditSchema = announcementTextSchema.extend({
	clientId: idSchema,
	/** The text that the editor saw. If the announcement has another by now, the edit is refused. */
	replaces: z.object({ title: z.string(), body: z.string() }).optional(),
})
/** The announcement takes `clientId` as its id, so a phone can edit one that it has not sent yet. */
export const newAnnouncementSchema = announcementTextSchema.extend({
	clientId: idSchema,
	classGroupId: idSchema,
})

export type Announcement = z.infer<typeof announcementSchema>
export type Announcements = z.infer<typeof announcementsSchema>
export type AnnouncementText = z.infer<typeof announcementTextSchema>
export type AnnouncementEdit = z.infer<typeof announcementEditSchema>

export const announcementViews = {
	announcements: defineView("/announcements", announcementsSchema, { query: pageQuerySchema }),
	announcement: defineView("/announcements/:id", announcementSchema),
}
