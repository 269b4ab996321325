import type { ReactElement } from "react"
import { dotted } from "../../helpers/format"
import { useReplica } from "../../hooks/useAccount"
import { useShownLog } from "../../hooks/useShownLog"
import { useView } from "../../hooks/useView"
import { useWords } from "../../hooks/useWords"
import type { LogNotice } from "../../services/sync/deliveries"
import { AppText } from "../ui/AppText"
import { Button } from "../ui/Button"
import { Notice } from "../ui/Notice"

/** What another device changed in this log, and whose marks were left out, until the teacher has read it. */
export function LogOutcome({ notice: { lesson, elsewhere, leftOut } }: { notice: LogNotice }): ReactElement {
	const { t } = useWords()
	const { notices } = useReplica()
	const log = useShownLog(lesson.id, (whole) => whole)
	const members = useView("enrolments", lesson.classGroupId).data?.enrolments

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
