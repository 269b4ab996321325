import { hasMarks } from "@school-diary/core"
import type { ReactElement } from "react"
import { ScrollView, StyleSheet } from "react-native"
import { SPACE } from "../../helpers/theme"
import type { LogEditor } from "../../hooks/school/logEditor"
import { useLogNotices } from "../../hooks/school/logNotices"
import { useFailedSave, useIsDraftStranded } from "../../hooks/school/logs"
import { useWords } from "../../hooks/ui/useWords"
import { UnsentActions } from "../shell/UnsentActions"
import { Announced } from "../ui/Announced"
import { AppText } from "../ui/AppText"
import { Button } from "../ui/Button"
import { Column, Row } from "../ui/Flex"
import { FailureNotice, Notice } from "../ui/Notice"
import { LogOutcome } from "./LogOutcome"
import { MoveMarks } from "./MoveMarks"

/** What the teacher must know of the log. It stands by Save, so that no row moves under a finger. */
export function SaveReports({ editor }: { editor: LogEditor }): ReactElement | null {
	const { lesson, roster, cleared, failure, changeMark } = editor
	const { t } = useWords()
	const notice = useLogNotices().find((one) => one.lesson.id === lesson.id)
	const failed = useFailedSave(lesson.id)
	const isStranded = useIsDraftStranded(lesson)
	if (!notice && !failed && !failure && !cleared && !isStranded) return null
	const name = roster.data?.find(({ studentId }) => studentId === cleared?.studentId)?.displayName ?? "—"
	const clearedText = t("log.gradeCleared", { name, grade: String(cleared?.grade) })
	return (
		<ScrollView
			style={styles.reports}
			contentContainerStyle={styles.spaced}
			keyboardShouldPersistTaps="handled"
		>
			<FailureNotice failure={failure} />
			{isStranded && <Notice tone="caution" text={t("log.stranded")} />}
			{cleared && (
				<Announced role="status" text={clearedText}>
					<Row>
						<Column fill>
							<AppText size="small">{clearedText}</AppText>
						</Column>
						<Button
							look="soft"
							label={t("log.undo")}
							onPress={() =>
								changeMark(cleared.studentId, { attendance: cleared.attendance, grade: cleared.grade })
							}
						/>
					</Row>
				</Announced>
			)}
			{failed && <UnsentActions item={failed} />}
			{failed && hasMarks(failed.payload) && <MoveMarks from={lesson} />}
			{notice && <LogOutcome notice={notice} editor={editor} />}
		</ScrollView>
	)
}

const styles = StyleSheet.create({
	reports: { maxHeight: 300 },
	spaced: { gap: SPACE.tight },
})
