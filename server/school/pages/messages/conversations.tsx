import { bodySchema, idSchema } from "@school-diary/core"
import type { VNode } from "preact"
import { z } from "zod"
import { hasLeft } from "../../accounts/sessions"
import { stayOn } from "../../classes/enrolments"
import { previewOf } from "../../notifications/notify"
import {
	answer,
	conversationIds,
	conversationsWithIds,
	dismissReplies,
	findConversation,
	messagesIn,
	unansweredConversations,
	type Conversation,
} from "../../office/inbox"
import { searchByName } from "../../office/names/search"
import { BadValue } from "../../office/problems"
import { listPeople } from "../../office/register/people"
import { findUser, fullTitle } from "../../users/users"
import {
	Badge,
	Card,
	defineForm,
	definePage,
	Field,
	Filter,
	Form,
	fullMoment,
	Hint,
	Notice,
	pageNumber,
	pageOf,
	Pager,
	TextArea,
	urlOf,
	useVisit,
	type Section,
} from "../kit"
import { PATHS } from "./paths"
import { say } from "./texts"

function Summary({ of, className }: { of: Conversation; className?: string | null }): VNode {
	const { t } = useVisit()
	return (
		<a href={urlOf(PATHS.conversation, { id: of.id })}>
			<span class="byline">
				<b>{[of.displayName, className].filter(Boolean).join(", ")}</b>
				<small class="soft">{t(fullMoment(of.sentAt))}</small>
				{of.awaitsAnswer && <Badge tone="caution" text={say.awaitsAnswer()} />}
			</span>
			<span>{of.subject}</span>
			<span class="soft">
				{of.authorId === null && `${t(say.office())}: `}
				{previewOf(of.body)}
			</span>
		</a>
	)
}

const list = definePage({
	path: PATHS.conversations,
	input: z.object({ name: z.string().max(120).optional(), page: pageNumber }),
	answer({ school: { db }, today }, { name, page }) {
		const people = listPeople(db, today)
		const classNames = new Map(people.map(({ id, className }) => [id, className]))
		const waiting = new Set(unansweredConversations(db).map(({ id }) => id))
		const userIds = name === undefined ? undefined : searchByName(people, name).map(({ id }) => id)
		const ids = conversationIds(db, userIds).sort(
			(one, other) => Number(waiting.has(other)) - Number(waiting.has(one)),
		)
		const shown = conversationsWithIds(db, pageOf(ids, page)).sort(
			(one, other) => Number(other.awaitsAnswer) - Number(one.awaitsAnswer),
		)
		return {
			title: say.conversations(),
			body: (
				<Card>
					<Filter submit={say.find()}>
						<Field type="search" name="name" label={say.name()} value={name} maxLength={120} />
					</Filter>
					{shown.length === 0 ? (
						<Hint text={name ? say.noneWithName() : say.noConversations()} />
					) : (
						<ul class="letters">
							{shown.map((one) => (
								<li>
									<Summary of={one} className={classNames.get(one.userId)} />
								</li>
							))}
						</ul>
					)}
					<Pager page={page} total={ids.length} />
				</Card>
			),
		}
	},
})

const conversation = definePage({
	path: PATHS.conversation,
	input: z.object({ id: idSchema }),
	answer({ school: { db, clock }, t, today }, { id }) {
		const thread = findConversation(db, id)
		const user = findUser(db, thread.userId)
		return {
			title: thread.subject,
			back: { title: say.conversations(), url: PATHS.conversations },
			actions: thread.authorId !== null && (
				<Form
					action={urlOf(PATHS.dismiss, { id })}
					hidden={{ upTo: thread.awaitsAnswer ? thread.seq : 0 }}
					submit={thread.awaitsAnswer ? say.dismiss() : say.recall()}
					look="plain"
				/>
			),
			body: (
				<Card title={fullTitle(user, stayOn(db, user.id, today)?.className)}>
					{messagesIn(db, thread).map(({ authorId, body, sentAt }) => (
						<article class={authorId === null ? "letter own" : "letter"}>
							<small class="byline">
								<b>{authorId === null ? t(say.office()) : user.displayName}</b>
								{t(fullMoment(sentAt))}
							</small>
							<p class="written">{body}</p>
						</article>
					))}
					{hasLeft(user, clock()) ? (
						<Notice>{t(say.hasLeft({ name: user.displayName }))}</Notice>
					) : (
						<Form action={urlOf(PATHS.conversation, { id })} submit={say.send()}>
							<TextArea
								name="body"
								label={say.yourAnswer()}
								hint={user.role === "student" ? say.sharedAccount() : undefined}
								rows={4}
								required
							/>
						</Form>
					)}
				</Card>
			),
		}
	},
})

const reply = defineForm({
	path: PATHS.conversation,
	input: z.object({ id: idSchema, body: bodySchema }),
	act({ school }, { id, body }) {
		const thread = findConversation(school.db, id)
		const name = thread.displayName
		if (hasLeft(findUser(school.db, thread.userId), school.clock())) throw new BadValue(say.hasLeft({ name }))
		return {
			change: () => answer(school, thread, body),
			notice: say.sentTo({ subject: thread.subject, name }),
		}
	},
})

const dismiss = defineForm({
	path: PATHS.dismiss,
	input: z.object({ id: idSchema, upTo: z.coerce.number().int().min(0) }),
	act({ school: { db } }, { id, upTo }) {
		const thread = findConversation(db, id)
		const said = upTo === 0 ? say.recalled : say.dismissed
		return {
			change: () => dismissReplies(db, thread, upTo),
			notice: said({ name: thread.displayName, subject: thread.subject }),
			to: PATHS.conversations,
		}
	},
})

export const conversationRoutes: Section["routes"] = [list, conversation, reply, dismiss]
