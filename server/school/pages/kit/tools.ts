import type { Locale } from "@school-diary/core"
import type { ImportReport } from "../../office/report/report"

/** What wiring hands to the pages. */
export interface OfficeTools {
	/** The school's data folder. */
	data: string
	importApart: (
		upload: { folder: string; names: readonly string[] },
		options: { lang: Locale; dryRun?: boolean; confirm?: boolean; fingerprint?: string },
	) => Promise<{ report: ImportReport; passwordFiles: string[] }>
}
