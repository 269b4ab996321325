import type { School } from "../../../plumbing/context"
import type { Phrase } from "../phrases"
import { officeRecord } from "../tables"

/** Notes who changed what. A command has no username. Call it within `school.write`. */
export function addToRecord({ db, clock }: School, username: string | null, what: Phrase): void {
	db.insert(officeRecord).values({ at: clock(), username, what }).run()
}
