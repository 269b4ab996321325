import { entryIn } from "@school-diary/core"
import { useEffect, useState, type ReactElement } from "react"
import type { LogEditor } from "../../hooks/school/logEditor"
import { useHasDraft, useJournals, useShownLog, useUnsentState } from "../../hooks/school/logs"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"
import { Announced } from "../ui/Announced"
import { Hint } from "../ui/AppText"
import { Button } from "../ui/Button"
import { Row } from "../ui/Flex"
import { StateBadge } from "../ui/StateBadge"

/** The button that replaces Save waits this long, so that a double tap does not leave the log. */
const DOUBLE_TAP_MS = 700

/** The log's state, and Save or, once saved, the way to the next journal. */
export function SaveBar({
	editor: { lesson, access, roster, isMissing, save },
}: {
	editor: LogEditor
}): ReactElement {
	const { t } = useWords()
	const navigation = useRouter()
	const hasDraft = useHasDraft(lesson.id)
	const { wasSent, hasTopic, hasUnmarked } = useShownLog(lesson.id, (log) => ({
		wasSent: log.version > 0,
		hasTopic: !!(log.topic ?? (isMissing ? lesson.topic : null))?.trim(),
		hasUnmarked: roster.data?.some(({ studentId }) => !entryIn(log, studentId)),
	}))
	const state = useUnsentState(lesson.id) ?? (wasSent ? "sent" : null)
	const next = useJournals().find(({ id }) => id !== lesson.id)

	const isUnfinished = access === "full" ? hasUnmarked : access === "planOnly" && state === null
	// A draft made before the lock, or before a cancellation, can still be sent.
	const needsSaving = access !== "signedOut" && (hasDraft || (isUnfinished && !isMissing))

	const lacksTopic =
		access === "full" && !needsSaving && !hasTopic && (state === "sent" || state === "pending")

	const [wasJustTapped, setJustTapped] = useState(false)
	useEffect(() => {
		if (!wasJustTapped || needsSaving) return
		const timer = setTimeout(() => setJustTapped(false), DOUBLE_TAP_MS)
		return (): void => clearTimeout(timer)
	}, [needsSaving, wasJustTapped])

	function saveAndHold(): void {
		setJustTapped(true)
		save()
	}

	return (
		<>
			{lacksTopic && (
				<Announced text={t("log.noTopic")}>
					<Hint color="cautionInk">{t("log.noTopic")}</Hint>
				</Announced>
			)}
			<Row wrap>
				{state && (
					<Announced role="status" text={t(`state.${state}`)}>
						<Row>
							<StateBadge state={state} />
						</Row>
					</Announced>
				)}
				{needsSaving ? (
					<Button grow icon="checkmark" label={t("common.save")} onPress={saveAndHold} />
				) : next ? (
					<Button
						grow
						look="soft"
						label={t("log.next")}
						disabled={wasJustTapped}
						onPress={() => navigation.setParams({ lessonId: next.id, date: next.date, studentId: undefined })}
					/>
				) : (
					<Button
						grow
						look="soft"
						label={t("common.done")}
						disabled={wasJustTapped}
						onPress={() => navigation.goBack()}
					/>
				)}
			</Row>
		</>
	)
}
