import { quarterId, type Absences } from "@school-diary/core"
import { keptAbsences } from "../../services/school/absences"
import { useDerived } from "../engine/useDerived"
import { useEngine } from "../engine/useEngine"
import { useView } from "../engine/useView"
import type { Query } from "../ui/query"
import { useCalendar, useNow } from "./calendar"

/** Worked out from the diary when the phone has the whole quarter, and fetched when it does not. */
export function useAbsences(quarter: string): Query<Absences> {
	const { cache } = useEngine()
	const { today } = useNow()
	const span = useCalendar().quarters.find((each) => quarterId(each) === quarter)
	const kept = useDerived(
		[cache.views],
		`${quarter}/${today}`,
		() => span && keptAbsences(cache, span, today),
	)
	const fetched = useView("absences", kept ? null : quarter)
	return { ...fetched, data: kept ?? fetched.data }
}
