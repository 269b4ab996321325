import { schoolDate } from "@school-diary/core"
import type { School } from "../../plumbing/context"
import type { ClassRow } from "../classes/lookups"
import { Directory } from "./load/directory"
import { className } from "./sheets/cells"

/** The class that the office typed on the command line, in the current school year unless told another. */
export function classNamed({ db, clock }: School, typed: string, year?: number): ClassRow {
	const directory = new Directory(db)
	return directory.classNamed(className(typed.trim()), year ?? directory.yearUntil(schoolDate(clock())))
}
