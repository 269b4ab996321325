import { heldIn, type FieldValue } from "@school-diary/core"
import type { ReactElement } from "react"
import { dotted } from "../../helpers/format"
import { titleOfNotice, withoutImplied, wordFieldValue } from "../../helpers/logNotices"
import type { LogEditor } from "../../hooks/school/logEditor"
import { useLogNoticeActions, type LogNotice } from "../../hooks/school/logNotices"
import { useShownLog } from "../../hooks/school/logs"
import { useWords } from "../../hooks/ui/useWords"
import { AppText } from "../ui/AppText"
import { Button } from "../ui/Button"
import { Column } from "../ui/Flex"
import { FailureNotice, Notice } from "../ui/Notice"

/** What happened to a log behind the teacher's back, until they have read it. */
export function LogOutcome({ notice, editor }: { notice: LogNotice; editor: LogEditor }): ReactElement {
	const { lesson, elsewhere, conflicts, leftOut, notTaken, wasResent } = notice
	const { t } = useWords()
	const { dismiss, putBack } = useLogNoticeActions(notice)
	const log = useShownLog(lesson.id, (whole) => whole)

	const studentName = (id: string): string =>
		editor.roster.data?.find((member) => member.studentId === id)?.displayName ?? "—"
	const nameOf = ({ field, studentId }: FieldValue): string =>
		studentId === undefined ? t(`lesson.${field}`) : studentName(studentId)
	const word = (named: FieldValue): string =>
		wordFieldValue(
			named,
			t,
			log.entries.some(
				(entry) =>
					entry.studentId === named.studentId && (entry.isAbsenceOverruled || entry.attendance === "absent"),
			),
		)

	const inConflict = conflicts.map(({ lost }) => lost.studentId ?? lost.field)
	const changes = [
		...(elsewhere?.texts ?? [])
			.filter((field) => !inConflict.includes(field))
			.map((field) => `${t(`lesson.${field}`)}: ${log[field] ?? "—"}`),
		...log.entries
			.filter(({ studentId }) => elsewhere?.studentIds.includes(studentId) && !inConflict.includes(studentId))
			.map(
				(entry) =>
					`${studentName(entry.studentId)}: ${dotted(t(`state.${entry.attendance}`), entry.grade?.toString(), entry.comment)}`,
			),
	]
	const isAllKept = elsewhere && conflicts.length + leftOut.length + notTaken.length + changes.length === 0
	const lines = [
		...changes,
		isAllKept && t("log.yoursKept"),
		wasResent && t("log.resent"),
		leftOut.length > 0 && t("log.leftOut", { names: leftOut.join(", ") }),
		notTaken.length > 0 && t("log.notTaken"),
		...notTaken.map(({ name, edit }) => `${name ?? nameOf(edit)}: ${word(edit)}`),
	].filter(Boolean)

	return (
		<Notice tone="info" text={titleOfNotice(notice, t)}>
			{withoutImplied(conflicts).map(({ id, kept, lost }) => (
				<Column key={id} gap="hair">
					<AppText size="small">
						{t("log.conflict", { name: nameOf(lost), kept: word(kept), lost: word(lost) })}
					</AppText>
					{editor.isEditable && heldIn(log, lost).value !== lost.value && (
						<Button
							look="soft"
							icon="arrow-undo"
							label={t("log.putBack", { value: word(lost) })}
							onPress={() => putBack.run(lost)}
						/>
					)}
					{heldIn(log, lost).value === lost.value && (
						<AppText size="small" bold>
							{t("log.isBack", { value: word(lost) })}
						</AppText>
					)}
				</Column>
			))}
			{lines.length > 0 && <AppText size="small">{lines.join("\n")}</AppText>}
			<FailureNotice failure={putBack.failure} />
			<Button look="bare" label={t("common.gotIt")} onPress={dismiss} />
		</Notice>
	)
}
