import { groupBy } from "@school-diary/core"
import { and, eq } from "drizzle-orm"
import { listQuarters } from "../../classes/calendar"
import { renameSubjectsInFeeds } from "../../notifications/notify"
import { BadValue, type Place } from "../problems"
import type { Sheets } from "../sheets/rows"
import { fold } from "../sheets/words"
import { renames } from "../tables"
import { say } from "../texts/renames"
import type { ImportContext } from "./context"
import { Directory } from "./directory"
import { mergeSubjects } from "./mergeSubjects"
import { KINDS, looksMisspelt, type Named } from "./namedThings"

type Applied = typeof renames.$inferSelect
type Rename = Applied & { place: Place }

/** One thing's way to its new name, which may take several rows. */
interface Move {
	thing: Named
	name: string
	place: Place
	steps: Rename[]
}

/** A class is looked for in the year that the same run gives it, then in the running or coming year, then in later ones. */
function yearOfClass(
	{ db, directory, today }: ImportContext,
	sheets: Sheets,
	row: Omit<Applied, "year">,
): number {
	const current = directory.yearFrom(today)
	const years = [
		...sheets.classes.flatMap((listed) => (listed.class === row.new ? (listed.year ?? []) : [])),
		...listQuarters(db).map(({ year }) => year),
	].filter((year) => year >= current)
	const done = db
		.select()
		.from(renames)
		.where(and(eq(renames.old, row.old), eq(renames.new, row.new)))
		.all()
	const known = [...KINDS.class.list(db).filter(({ name }) => name === row.old), ...done]
	return years.find((year) => known.some((one) => one.year === year)) ?? current
}

/** A misspelling that was mended once, and that an out-of-date sheet has brought back, can be mended again. */
function hasComeBack({ timetable, substitutions }: Sheets, row: Rename): boolean {
	const isMeant = [...timetable, ...substitutions].some(
		({ subject }) => fold(subject ?? "") === fold(row.old),
	)
	return row.kind === "subject" && looksMisspelt(row.old, row.new) && !isMeant
}

/** What the rows of one kind and year have yet to do. A row acts once, since its old name may go to something else. */
function movesOf(
	context: ImportContext,
	sheets: Sheets,
	rows: [Rename, ...Rename[]],
	things: Named[],
): Move[] {
	const [{ kind, year }] = rows
	const isSame = (one: string, other: string): boolean => KINDS[kind].keyOf(one) === KINDS[kind].keyOf(other)
	const holderOf = (name: string): Named | undefined => things.find((thing) => isSame(thing.name, name))
	const history = context.db
		.select()
		.from(renames)
		.where(and(eq(renames.kind, kind), eq(renames.year, year)))
		.all()
	const moves: Move[] = []
	context.problems.each(rows, (row) => {
		const { place, old, new: name } = row
		const thing = holderOf(old)
		const underWay = thing ? undefined : moves.find((move) => isSame(move.name, old))
		const wasApplied = history.some((done) => isSame(done.old, old) && isSame(done.new, name))
		const isReissued = rows.some((other) => other !== row && isSame(other.new, old))
		if (underWay) Object.assign(underWay, { name, place, steps: [...underWay.steps, row] })
		else if (thing && (!wasApplied || isSame(old, name) || (!isReissued && hasComeBack(sheets, row))))
			moves.push({ thing, name, place, steps: [row] })
		else if (thing)
			context.problems.note(say.renamedBefore({ old, now: name, thing: say[kind]({ name: old }) }))
		else if (!wasApplied) throw new BadValue(say.nothingToRename({ thing: say[kind]({ name: old }) }), "old")
	})
	return moves.filter(({ thing, name }) => thing.name !== name)
}

/** A rename that is taken back is forgotten, so that it can be made again. */
function remember({ db }: ImportContext, steps: Rename[]): void {
	for (const { kind, year, old, new: name } of steps)
		db.delete(renames)
			.where(and(eq(renames.kind, kind), eq(renames.year, year), eq(renames.old, name), eq(renames.new, old)))
			.run()
	for (const step of steps) db.insert(renames).values(step).run()
}

/** The rows act at once, so two things can swap names. */
function rename(context: ImportContext, sheets: Sheets, rows: [Rename, ...Rename[]]): void {
	const { db } = context
	const [{ kind, year }] = rows
	const { what, list, lookOf, setName } = KINDS[kind]
	const things = list(db).filter((thing) => (thing.year ?? 0) === year)
	const moves = movesOf(context, sheets, rows, things)
	const holders = new Map(things.map((thing) => [lookOf(thing.name), thing]))
	const wanted = new Set(moves.map(({ name }) => lookOf(name)))
	for (const { thing } of moves) {
		holders.delete(lookOf(thing.name))
		// It steps aside for whatever is to take its name.
		if (wanted.has(lookOf(thing.name))) setName(db, thing.id, thing.id)
	}

	const newNames = new Map<string, string>()
	context.problems.each(moves, ({ thing, name, place }) => {
		const holder = holders.get(lookOf(name))
		if (holder && kind !== "subject")
			throw new BadValue(say.nameTaken({ thing: say[kind]({ name: holder.name }) }), "new")
		newNames.set(thing.name, holder?.name ?? name)
		if (holder) return mergeSubjects(context, place, thing, holder)
		setName(db, thing.id, name)
		holders.set(lookOf(name), { ...thing, name })
		context.record({ what, change: "changed", name: thing.name, columns: { [kind]: [thing.name, name] } })
	})
	if (kind === "subject") renameSubjectsInFeeds(db, newNames)
	remember(
		context,
		moves.flatMap(({ steps }) => steps),
	)
}

/** Goes before the sheets that name these things, so they use the new names. */
export function loadRenames(context: ImportContext, sheets: Sheets): void {
	const rows: Rename[] = []
	context.problems.each(sheets.renames, ({ place, kind, ...typed }) => {
		const { read } = KINDS[kind]
		const row = { place, kind, old: read(typed.old), new: read(typed.new) }
		rows.push({ ...row, year: kind === "class" ? yearOfClass(context, sheets, row) : 0 })
	})
	for (const alike of groupBy(rows, ({ kind, year }) => `${kind} ${year}`).values())
		rename(context, sheets, alike)
	context.directory = new Directory(context.db)
}
