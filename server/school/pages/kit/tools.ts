import type { RunApart } from "../../office/apart/runApart"

/** What wiring hands to the pages. */
export interface OfficeSetup {
	/** The school's data folder. */
	data: string
	/** The path of the built command. */
	program: string
}

export interface OfficeTools {
	data: string
	runApart: RunApart
}
