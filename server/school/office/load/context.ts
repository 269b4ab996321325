import { addDays, schoolDate } from "@school-diary/core"
import type { School } from "../../../plumbing/context"
import type { Db } from "../../../plumbing/database/open"
import type { Phrase } from "../phrases"
import type { Place, Problems } from "../problems"
import { ChangeLog } from "../report/changeLog"
import type { Change, Detail, What } from "../report/report"
import { Bookings } from "./bookings"
import { Directory } from "./directory"

/** A row that asks for a class's lessons to be brought in line with its timetable, from a date. */
export interface Replan {
	from: string
	placeOf: (slot: { weekday: number; period: number; group: string | null }) => Place
}

/** What the steps of one import share. */
export class ImportContext {
	readonly db: Db
	readonly now: number
	readonly today: string
	readonly tomorrow: string
	readonly changes: ChangeLog = new ChangeLog()
	/** By class, the last asked first. */
	readonly replans = new Map<string, [Replan, ...Replan[]]>()
	readonly bookings: Bookings
	directory: Directory

	constructor(
		readonly school: School,
		readonly problems: Problems,
	) {
		this.db = school.db
		this.now = school.clock()
		this.today = schoolDate(this.now)
		this.tomorrow = addDays(this.today, 1)
		this.bookings = new Bookings(school.db)
		this.directory = new Directory(school.db)
	}

	/** For lessons, which are too many to name. */
	count(what: What, change: Change): void {
		this.changes.count(what, change)
	}

	/** Counts a change, and lists it in the report. */
	record(detail: Detail): void {
		this.changes.record(detail)
	}

	needsConfirming(place: Place, phrase: Phrase, column?: string): void {
		this.problems.needsConfirming(place, phrase, column)
	}

	replan(classGroupId: string, replan: Replan): void {
		this.replans.set(classGroupId, [replan, ...(this.replans.get(classGroupId) ?? [])])
	}
}

export function earliest(first: string, ...others: (string | null | undefined)[]): string {
	return others.reduce<string>((least, date) => (date && date < least ? date : least), first)
}

export function latest(first: string, second: string): string {
	return first > second ? first : second
}
