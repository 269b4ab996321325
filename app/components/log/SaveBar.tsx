import { entryIn } from "@school-diary/core"
import type { ReactElement } from "react"
import type { LogEditor } from "../../hooks/school/logEditor"
import { useHasDraft, useJournals, useShownLog, useUnsentState } from "../../hooks/school/logs"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"
import { Button } from "../ui/Button"
import { Row } from "../ui/Flex"
import { StateBadge } from "../ui/StateBadge"

/** The log's state, and Save or, once saved, the way to the next journal. */
export function SaveBar({
	editor: { lesson, access, roster, isMissing, save },
}: {
	editor: LogEditor
}): ReactElement {
	const { t } = useWords()
	const navigation = useRouter()
	const hasDraft = useHasDraft(lesson.id)
	const { wasSent, hasUnmarked } = useShownLog(lesson.id, (log) => ({
		wasSent: log.version > 0,
		hasUnmarked: roster.data?.some(({ studentId }) => !entryIn(log, studentId)),
	}))
	const state = useUnsentState(lesson.id) ?? (wasSent ? "sent" : null)
	const next = useJournals().find(({ id }) => id !== lesson.id)

	const isUnfinished = access === "full" ? hasUnmarked : access === "planOnly" && state === null
	// A draft made before the lock, or before a cancellation, can still be sent.
	const needsSaving = access !== "signedOut" && (hasDraft || (isUnfinished && !isMissing))

	return (
		<Row wrap>
			{state && (
				<Row role="status" aria-live="polite">
					<StateBadge state={state} />
				</Row>
			)}
			{needsSaving ? (
				<Button grow icon="checkmark" label={t("common.save")} onPress={save} />
			) : next ? (
				<Button
					grow
					look="soft"
					label={t("log.next")}
					onPress={() => navigation.setParams({ lessonId: next.id, date: next.date })}
				/>
			) : (
				<Button grow look="soft" label={t("common.done")} onPress={() => navigation.goBack()} />
			)}
		</Row>
	)
}
