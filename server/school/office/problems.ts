import { word, type Phrase } from "./phrases"
import { Findings, type Place } from "./report/findings"

export type { Place }

/** Thrown with a cause that the office can act on. Whoever catches it adds the file and row. */
export class BadValue extends Error {
	constructor(
		readonly phrase: Phrase,
		readonly column?: string,
	) {
		super(word(phrase, "en"))
	}
}

/** Gathers every problem of a run, so that the office hears of them all at once. */
export class Problems {
	readonly refusals: Findings
	readonly doubts: Findings
	readonly notes: Findings

	constructor(earlier?: Problems) {
		this.refusals = new Findings(50, earlier?.refusals)
		// What the office is asked to confirm it must be able to read, even for every student of the school.
		this.doubts = new Findings(2000, earlier?.doubts)
		this.notes = new Findings(200, earlier?.notes)
	}

	/** Tells the office something that does not stop the import. */
	note(phrase: Phrase): void {
		this.notes.add(phrase)
	}

	/** Stops the import unless the office confirms it. The caller goes on, so that the preview is whole. */
	needsConfirming(place: Place, phrase: Phrase, column?: string): void {
		this.doubts.add(phrase, place, column)
	}

	/** Refuses the import. */
	add(place: Place, cause: Phrase, column?: string): void {
		this.refusals.add(cause, place, column)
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
}
