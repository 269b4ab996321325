import type { Lesson } from "@school-diary/core"
import type { ReactElement } from "react"
import { ScrollView, StyleSheet } from "react-native"
import { SPACE } from "../../helpers/theme"
import { useJournals, useUnsentState } from "../../hooks/useJournals"
import type { LogEditor } from "../../hooks/useLogEditor"
import { useRouter } from "../../hooks/useRouter"
import { useQueued } from "../../hooks/useUnsent"
import { useWords } from "../../hooks/useWords"
import { UnsentActions } from "../shell/UnsentActions"
import { AppText } from "../ui/AppText"
import { Button } from "../ui/Button"
import { Column, Row } from "../ui/Flex"
import { FailureNotice } from "../ui/Notice"
import { StateBadge } from "../ui/StateBadge"
import { LogOutcome } from "./LogOutcome"

/** The log's state and what came of its last save, over Save or, once saved, the way to the next journal. */
export function SaveBar({ lesson, editor }: { lesson: Lesson; editor: LogEditor }): ReactElement {
	const { t } = useWords()
	const navigation = useRouter()
	const { access, cleared, log, save } = editor
	const state = useUnsentState(lesson.id) ?? (log.version > 0 ? "sent" : null)
	const failed = useQueued("lessonLog", lesson.id).find((item) => item.state === "failed")
	const journals = useJournals()
	const next = journals.find(({ id }) => id !== lesson.id)

	const hasUnmarked =
		access === "full" &&
		editor.roster.data?.some((line) => !log.entries.some((entry) => entry.studentId === line.studentId))
	// A draft made before the lock, or before a cancellation, can still be sent.
	const needsSaving =
		access !== "signedOut" && (editor.hasDraft || hasUnmarked || (state === null && access === "planOnly"))

	return (
		<>
			<ScrollView
				style={styles.reports}
				contentContainerStyle={styles.spaced}
				keyboardShouldPersistTaps="handled"
			>
				<LogOutcome lesson={lesson} log={log} />
				{failed && <UnsentActions item={failed} />}
				<FailureNotice
					failure={save.failure ?? (editor.isDraftStored ? undefined : { code: "storage_refused" })}
				/>
				{cleared && (
					<Row role="status" aria-live="polite">
						<Column fill>
							<AppText size="small">{t("log.gradeCleared", { grade: String(cleared.grade) })}</AppText>
						</Column>
						<Button
							look="soft"
							label={t("log.undo")}
							onPress={() =>
								editor.changeMark(cleared.studentId, { attendance: cleared.attendance, grade: cleared.grade })
							}
						/>
					</Row>
				)}
			</ScrollView>
			<Row wrap>
				{state && (
					<Row role="status" aria-live="polite">
						<StateBadge state={state} />
					</Row>
				)}
				{needsSaving ? (
					<Button grow icon="checkmark" label={t("common.save")} onPress={save.run} />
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
		</>
	)
}

const styles = StyleSheet.create({
	reports: { maxHeight: 220 },
	spaced: { gap: SPACE.tight },
})
