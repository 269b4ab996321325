import type { Lesson, Log } from "@school-diary/core"
import type { ReactElement } from "react"
import { useStore } from "zustand"
import { dotted } from "../../helpers/format"
import { useReplica } from "../../hooks/useAccount"
import { useView } from "../../hooks/useView"
import { useWords } from "../../hooks/useWords"
import { AppText } from "../ui/AppText"
import { Button } from "../ui/Button"
import { Notice } from "../ui/Notice"

/** What another device changed in this log, and whose marks were left out, until the teacher has read it. */
export function LogOutcome({ lesson, log }: { lesson: Lesson; log: Log }): ReactElement | null {
	const { t } = useWords()
	const { notices } = useReplica()
	const notice = useStore(notices.store, (held) => held[lesson.id])
	const members = useView("enrolments", lesson.classGroupId).data?.enrolments
	if (!notice) return null

	const { elsewhere, leftOut } = notice
	const nameOf = (id: string): string =>
		members?.find((member) => member.studentId === id)?.displayName ?? "—"
	const changes = [
		...(elsewhere?.texts ?? []).map((field) => `${t(`lesson.${field}`)}: ${log[field] ?? "—"}`),
		...log.entries
			.filter((entry) => elsewhere?.studentIds.includes(entry.studentId))
			.map(
				(entry) =>
					`${nameOf(entry.studentId)}: ${dotted(t(`state.${entry.attendance}`), entry.grade?.toString(), entry.comment)}`,
			),
	]
	return (
		<Notice tone="info" text={t(elsewhere ? "log.updatedElsewhere" : "log.rosterChanged")}>
			{elsewhere && <AppText size="small">{changes.join("\n") || t("log.yoursKept")}</AppText>}
			{leftOut.length > 0 && (
				<AppText size="small">{t("log.leftOut", { names: leftOut.join(", ") })}</AppText>
			)}
			<Button look="soft" label={t("common.gotIt")} onPress={() => void notices.set(lesson.id, undefined)} />
		</Notice>
	)
}
