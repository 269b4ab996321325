import type { VNode } from "preact"
import { z } from "zod"
import { searchRecord, usernamesInRecord, type RecordLine } from "../../office/clerks/record"
import {
	Card,
	definePage,
	Field,
	Filter,
	fullMoment,
	Hint,
	offsetOf,
	PAGE_SIZE,
	pageNumber,
	Pager,
	Select,
	useVisit,
} from "../kit"
import { say } from "./texts"

export const RECORD = "/office/record"
/** No username begins with a dash. */
const COMMANDS = "-"
const LONGEST_SEARCH = 100

const filter = z.object({
	text: z.string().trim().max(LONGEST_SEARCH).optional(),
	who: z.string().optional(),
	from: z.iso.date().optional(),
	until: z.iso.date().optional(),
	page: pageNumber,
})

function Line({ at, username, what }: RecordLine): VNode {
	const { t } = useVisit()
	const [first, ...details] = t(what).split("\n")
	return (
		<li>
			<p class="soft">
				{t(fullMoment(at))} · <b>{username ?? t(say.onServer())}</b>
			</p>
			<div class="written">
				<p>{first}</p>
				{details.length > 0 && (
					<details>
						<summary>{t(say.details())}</summary>
						{details.join("\n")}
					</details>
				)}
			</div>
		</li>
	)
}

export const recordPage = definePage({
	path: RECORD,
	input: filter,
	answer({ school: { db } }, { text, who, from, until, page }) {
		const { total, read } = searchRecord(db, { text, from, until, username: who === COMMANDS ? null : who })
		const people = usernamesInRecord(db).map((username) => ({ value: username, label: username }))
		const body = (
			<Card>
				<Filter>
					<Field name="text" type="search" label={say.mentions()} value={text} maxLength={LONGEST_SEARCH} />
					<Select
						name="who"
						label={say.who()}
						value={who}
						blank={say.anyone()}
						options={[...people, { value: COMMANDS, label: say.onServer() }]}
					/>
					<Field name="from" type="date" label={say.from()} value={from} />
					<Field name="until" type="date" label={say.until()} value={until} />
				</Filter>
				{total === 0 ? (
					<Hint text={(text ?? who ?? from ?? until) ? say.noMatches() : say.noChanges()} />
				) : (
					<ul class="record">
						{read(offsetOf(page, total), PAGE_SIZE).map((line) => (
							<Line {...line} />
						))}
					</ul>
				)}
				<Pager page={page} total={total} />
			</Card>
		)
		return { title: say.record(), body }
	},
})
