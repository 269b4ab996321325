import { DAY, SECOND } from "@school-diary/core"
import { eq, lt } from "drizzle-orm"
import type { School } from "../../../plumbing/context"
import { addToRecord } from "../../office/clerks/record"
import type { Phrase } from "../../office/phrases"
import { officeForms } from "../../office/tables"
import type { Outcome } from "./define"
import { BadForm } from "./input"
import { say } from "./texts"
import { withQuery } from "./urls"
import type { Fields, Visit } from "./visit"

type SentForm = typeof officeForms.$inferSelect

const REMEMBERED_FOR = 2 * DAY
const DOUBLE_CLICK = 5 * SECOND

/** Makes each form act once, however often it is sent, and remembers what it said. */
export class SentForms {
	private readonly running = new Map<string, Promise<string>>()
	/** Those that acted just before the disk failed. The clerk must still hear that they did. */
	private readonly unstored = new Map<string, SentForm>()

	constructor(private readonly school: School) {}

	/** Gives the address to go to. A repeat that arrives meanwhile waits for the same answer. */
	once(key: string, visit: Visit, act: () => Outcome | Promise<Outcome>): Promise<string> {
		const run = this.running.get(key) ?? this.run(key, visit, act).finally(() => this.running.delete(key))
		this.running.set(key, run)
		return run
	}

	noticesFor({ done, again }: Fields): Phrase[] {
		const notice = typeof done === "string" && this.find(done)?.notice
		if (!notice) return []
		return again ? [say.sentBefore(), notice] : [notice]
	}

	private find(key: string): SentForm | undefined {
		return (
			this.unstored.get(key) ??
			this.school.db.select().from(officeForms).where(eq(officeForms.key, key)).get()
		)
	}

	private async run(key: string, visit: Visit, act: () => Outcome | Promise<Outcome>): Promise<string> {
		const { db, write, clock } = this.school
		const earlier = this.find(key)
		if (earlier?.leadsTo)
			return withQuery(earlier.leadsTo, { again: clock() - earlier.sentAt > DOUBLE_CLICK ? 1 : null })

		try {
			if (earlier) throw new BadForm([{ cause: say.interrupted() }])
			await write(() => {
				db.delete(officeForms)
					.where(lt(officeForms.sentAt, clock() - REMEMBERED_FOR))
					.run()
				db.insert(officeForms).values({ key, sentAt: clock() }).run()
			})
			return await this.store(key, visit, await act())
		} catch (error) {
			await write(() => db.delete(officeForms).where(eq(officeForms.key, key)).run())
			throw error
		}
	}

	private async store(key: string, visit: Visit, outcome: Outcome): Promise<string> {
		const { db, write, clock } = this.school
		const { change, notice, record = notice, to = visit.url } = outcome
		const leadsTo = withQuery(to, { done: notice && key })
		const done = { key, leadsTo, notice, sentAt: clock() }
		await write(() => {
			change?.()
			db.update(officeForms).set(done).where(eq(officeForms.key, key)).run()
			if (record) addToRecord(this.school, visit.clerk, record)
		}).catch((error: unknown) => {
			if (change) throw error
			this.unstored.set(key, done)
			visit.logError(error)
		})
		return leadsTo
	}
}
