import type { Conflict, FieldValue } from "@school-diary/core"
import type { TFunction } from "i18next"
import type { LogNotice } from "../services/school/logs/logNotices"

const QUOTED_LENGTH = 80

export function titleOfNotice(
	{ wasResent, notTaken, elsewhere, conflicts }: LogNotice,
	t: TFunction,
): string {
	if (notTaken.length > 0) return t("log.handedOver")
	if (elsewhere || conflicts.length > 0) return t("log.updatedElsewhere")
	return t(wasResent ? "log.restored" : "log.rosterChanged")
}

/** `isAbsent`: the student is marked absent, which is then why they have no grade. */
export function wordFieldValue(
	{ field, value }: FieldValue,
	t: TFunction,
	isAbsent: boolean = false,
): string {
	if (field === "attendance") return t("log.quoted", { text: t(`state.${value}`) })
	if (field === "grade")
		return value?.toString() ?? t("log.quoted", { text: t(isAbsent ? "state.absent" : "log.noGrade") })
	const characters = [...(value ?? t("log.nothing"))]
	return t("log.quoted", {
		text: characters.slice(0, QUOTED_LENGTH).join("") + (characters.length > QUOTED_LENGTH ? "…" : ""),
	})
}

/** A lost absence also lost its clearing of the grade, which needs no line of its own. */
export function withoutImplied(conflicts: Conflict[]): Conflict[] {
	const absentees = conflicts.flatMap(({ lost }) =>
		lost.field === "attendance" && lost.value === "absent" ? lost.studentId : [],
	)
	return conflicts.filter(
		({ lost }) => !(lost.field === "grade" && lost.value === null && absentees.includes(lost.studentId)),
	)
}
