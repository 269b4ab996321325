import { addDays, groupBy, type Bell } from "@school-diary/core"
import type { Db } from "../../plumbing/database/open"
import { prepared } from "../../plumbing/database/prepared"
import { bells, formerShifts } from "./tables"

export type DatedBell = typeof bells.$inferSelect
type InShift = { id: string; shift: number }

const allBells = prepared((db) =>
	db.select().from(bells).orderBy(bells.shift, bells.period, bells.from).prepare(),
)
const allFormerShifts = prepared((db) => db.select().from(formerShifts).orderBy(formerShifts.until).prepare())

/** When each period rings, on any date. */
export class BellSchedule {
	readonly all: DatedBell[]
	private readonly byPeriod: [DatedBell, ...DatedBell[]][]
	private readonly formerShifts: (typeof formerShifts.$inferSelect)[]

	constructor(db: Db) {
		this.all = allBells(db).all()
		this.byPeriod = [...groupBy(this.all, ({ shift, period }) => `${shift} ${period}`).values()]
		this.formerShifts = allFormerShifts(db).all()
	}

	/** For each period, the last times begun by `date`, or else its first. */
	on(date: string): Bell[] {
		return this.byPeriod.map((dated) => {
			const { shift, period, start, end } = dated.findLast(({ from }) => from <= date) ?? dated[0]
			return { shift, period, start, end }
		})
	}

	/** A class's shift on `date`, and then its later ones. */
	shiftsFrom({ id, shift }: InShift, date: string): number[] {
		const former = this.formerShifts.filter(({ classGroupId, until }) => classGroupId === id && date <= until)
		return [...former.map((row) => row.shift), shift]
	}

	ofClass(classGroup: InShift, date: string): Bell[] {
		const [shift] = this.shiftsFrom(classGroup, date)
		return this.on(date).filter((bell) => bell.shift === shift)
	}

	/** The later dates on which any bell, or any class's shift, changes. */
	changesAfter(date: string): string[] {
		const dates = [
			...this.all.map(({ from }) => from),
			...this.formerShifts.map(({ until }) => addDays(until, 1)),
		]
		return [...new Set(dates)].filter((from) => from > date).sort()
	}
}
