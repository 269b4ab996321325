import { word, type Phrase } from "./phrases"

/** Where a value stands in the office's files. */
export interface Place {
	source: string
	row?: number
	/** The file's own heading for each of our columns. */
	headings?: Partial<Record<string, string>>
}

/** Thrown with a cause that the office can act on. Whoever catches it adds the file and row. */
export class BadValue extends Error {
	constructor(
		readonly phrase: Phrase | string,
		readonly column?: string,
	) {
		super(word(phrase, "en"))
	}
}

export class ImportFailure extends Error {
	constructor(readonly problems: string[]) {
		super(
			[
				...problems,
				`${problems.length} ${problems.length === 1 ? "problem" : "problems"}. Nothing was changed.`,
			].join("\n"),
		)
	}
}

/** Gathers every problem of a run, so that the office hears of them all at once. */
export class Problems {
	private readonly found: Set<string>
	readonly notes: (Phrase | string)[]

	constructor(
		readonly isConfirmed: boolean = false,
		earlier?: Problems,
	) {
		this.found = new Set(earlier?.found)
		this.notes = [...(earlier?.notes ?? [])]
	}

	/** Tells the office something that does not stop the import. */
	note(phrase: Phrase): void {
		this.notes.push(phrase)
	}

	/** Refuses the import unless the office has confirmed it. The caller goes on, so that the preview is whole. */
	needsConfirming(place: Place, phrase: Phrase, column?: string): void {
		if (!this.isConfirmed) this.add(place, phrase, column)
	}

	add({ source, row, headings }: Place, cause: Phrase | string, column?: string): void {
		const where = [source, row && `row ${row}`, column && `column "${headings?.[column] ?? column}"`]
		this.found.add(`${where.filter(Boolean).join(", ")}: ${word(cause, "en")}`)
	}

	/** Runs `work`, and files a `BadValue` that it throws under this place. */
	attempt(place: Place, work: () => void, column?: string): boolean {
		try {
			work()
			return true
		} catch (error) {
			if (!(error instanceof BadValue)) throw error
			this.add(place, error.phrase, error.column ?? column)
			return false
		}
	}

	each<Row extends { place: Place }>(rows: readonly Row[], work: (row: Row) => void): void {
		for (const row of rows) this.attempt(row.place, () => work(row))
	}

	throwIfAny(): void {
		if (this.found.size > 0) throw new ImportFailure([...this.found])
	}
}
