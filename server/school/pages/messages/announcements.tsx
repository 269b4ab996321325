import { randomUUID } from "node:crypto"
import { announcementTextSchema, idSchema, TITLE_LIMIT, type AnnouncementText } from "@school-diary/core"
import type { VNode } from "preact"
import { z } from "zod"
import { publishAnnouncement, rewriteAnnouncement, setAnnouncementDeleted } from "../../announcements/publish"
import { findClass } from "../../classes/lookups"
import { currentClasses } from "../../office/addressees"
import { digest } from "../../office/clerks/sessions"
import {
	findOfficeAnnouncement,
	officeAnnouncements,
	type OfficeAnnouncement,
} from "../../office/noticeBoard"
import { BadValue } from "../../office/problems"
import {
	Badge,
	Card,
	defineForm,
	definePage,
	Field,
	Form,
	fullMoment,
	Hint,
	LinkButton,
	pageNumber,
	pageOf,
	Pager,
	Row,
	Select,
	TextArea,
	urlOf,
	useVisit,
	type Section,
} from "../kit"
import { PATHS } from "./paths"
import { say } from "./texts"

const PER_PAGE = 20
const SCHOOL = "school"
const BACK = { title: say.announcements(), url: PATHS.announcements }

function Byline({ of }: { of: OfficeAnnouncement }): VNode {
	return (
		<p class="byline">
			<Badge tone="info" text={of.className ?? say.wholeSchool()} />
			<small class="soft">{useVisit().t(fullMoment(of.publishedAt))}</small>
			{of.deleted && <Badge text={say.isRemoved()} />}
		</p>
	)
}

function Posted({ of }: { of: OfficeAnnouncement }): VNode {
	const { id, deleted } = of
	return (
		<Card title={of.title}>
			<Byline of={of} />
			{!deleted && <p class="written">{of.body}</p>}
			<Row>
				{!deleted && <LinkButton to={urlOf(PATHS.announcement, { id })} label={say.edit()} />}
				<Form
					action={urlOf(PATHS.deleted, { id })}
					hidden={{ deleted: String(!deleted) }}
					submit={deleted ? say.restore() : say.remove()}
					look={deleted ? "plain" : "danger"}
				/>
			</Row>
		</Card>
	)
}

function Texts({ title, body }: Partial<AnnouncementText>): VNode {
	return (
		<>
			<Field name="title" label={say.heading()} value={title} maxLength={TITLE_LIMIT} required />
			<TextArea name="body" label={say.text()} value={body} rows={8} required />
		</>
	)
}

function versionOf({ title, body }: AnnouncementText): string {
	return digest(title, body)
}

/** A form that comes back stands under the announcement as it now reads. */
function Editor({ of }: { of: OfficeAnnouncement }): VNode {
	return (
		<>
			{useVisit().kept && <Posted of={of} />}
			<Card>
				<Byline of={of} />
				<Form action={urlOf(PATHS.announcement, { id: of.id })} submit={say.save()}>
					<input type="hidden" name="replaces" value={versionOf(of)} />
					<Texts title={of.title} body={of.body} />
					<Hint text={say.quietEdit()} />
				</Form>
			</Card>
		</>
	)
}

const list = definePage({
	path: PATHS.announcements,
	input: z.object({ page: pageNumber }),
	answer({ school }, { page }) {
		const all = officeAnnouncements(school.db)
		return {
			title: say.announcements(),
			actions: <LinkButton to={PATHS.announce} label={say.newAnnouncement()} look="main" />,
			body: (
				<>
					{all.length === 0 && <Hint text={say.noAnnouncements()} />}
					{pageOf(all, page, PER_PAGE).map((one) => (
						<Posted of={one} />
					))}
					<Pager page={page} total={all.length} size={PER_PAGE} />
				</>
			),
		}
	},
})

const blank = definePage({
	path: PATHS.announce,
	answer({ school }) {
		const classes = currentClasses(school).map(({ id, name }) => ({ value: id, label: name }))
		return {
			title: say.newAnnouncement(),
			back: BACK,
			body: (
				<Card>
					<Form action={PATHS.announce} submit={say.publish()}>
						<Select
							name="to"
							label={say.to()}
							options={[{ value: SCHOOL, label: say.wholeSchool() }, ...classes]}
							blank
							required
						/>
						<Texts />
					</Form>
				</Card>
			),
		}
	},
})

const publish = defineForm({
	path: PATHS.announce,
	input: announcementTextSchema.extend({ to: z.string() }),
	act({ school }, { to, ...text }) {
		const readers = to === SCHOOL ? undefined : findClass(school.db, to)
		const published = { id: randomUUID(), authorId: null, classGroupId: readers?.id ?? null, ...text }
		return {
			change: () => publishAnnouncement(school, published),
			notice: say.published({ title: text.title, readers: readers?.name ?? say.wholeSchool() }),
			to: PATHS.announcements,
		}
	},
})

const editor = definePage({
	path: PATHS.announcement,
	input: z.object({ id: idSchema }),
	answer: ({ school }, { id }) => ({
		title: say.announcement(),
		back: BACK,
		body: <Editor of={findOfficeAnnouncement(school.db, id)} />,
	}),
})

const edit = defineForm({
	path: PATHS.announcement,
	input: announcementTextSchema.extend({ id: idSchema, replaces: z.string() }),
	act({ school: { db } }, { id, replaces, ...text }) {
		const posted = findOfficeAnnouncement(db, id)
		if (posted.deleted) throw new BadValue(say.restoreFirst())
		if (replaces !== versionOf(posted)) throw new BadValue(say.changedMeanwhile())
		return {
			change: () => rewriteAnnouncement(db, posted, text),
			notice: say.edited({ title: text.title }),
			to: PATHS.announcements,
		}
	},
})

const setDeleted = defineForm({
	path: PATHS.deleted,
	input: z.object({ id: idSchema, deleted: z.stringbool() }),
	act({ school: { db } }, { id, deleted }) {
		const posted = findOfficeAnnouncement(db, id)
		return {
			change: () => setAnnouncementDeleted(db, posted, deleted),
			notice: (deleted ? say.removed : say.restored)({ title: posted.title }),
		}
	},
})

export const announcementRoutes: Section["routes"] = [list, blank, publish, editor, edit, setDeleted]
