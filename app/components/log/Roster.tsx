import { ATTENDANCE, totalOf, type Lesson, type RosterMember } from "@school-diary/core"
import { useDeferredValue, type ReactElement } from "react"
import { StyleSheet, useWindowDimensions } from "react-native"
import { SPACE } from "../../helpers/theme"
import { useGradebookRoute, useOtherGrades } from "../../hooks/school/gradebook"
import type { LogEditor } from "../../hooks/school/logEditor"
import { useHeadCounts } from "../../hooks/school/logs"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"
import { HAS_KEYBOARD, keyPressProps } from "../../services/phone/keyboard"
import { Hint } from "../ui/AppText"
import { LoadingOrError } from "../ui/Blank"
import { RowsCard } from "../ui/Card"
import { Row } from "../ui/Flex"
import { Box } from "../ui/primitives"
import { StateBadge } from "../ui/StateBadge"
import { useRowFocus } from "./rosterKeys"
import { RosterRow } from "./RosterRow"

const NO_GRADES = totalOf([])

function Badges({ counts }: { counts: number[] }): ReactElement {
	return (
		<Row wrap gap="hair" style={styles.counts}>
			{ATTENDANCE.map((state, index) => (
				<StateBadge key={state} state={state} detail={String(counts[index])} />
			))}
		</Row>
	)
}

/** The counts also explain the keys' icons. They follow a moment after the key that was tapped. */
function HeadCounts({ lessonId, members }: { lessonId: string; members: RosterMember[] }): ReactElement {
	const counts = useHeadCounts(lessonId, members)
	return <Badges counts={useDeferredValue(counts)} />
}

/** From this width of the window, a name and its keys share a line, even beside the day's list. */
const ONE_LINE_WIDTH = 960
/** They fill the screen under the student at whom the log opens, or whom the keyboard has reached. */
const ROWS_BELOW = 12

function useStudentOpener(lesson: Lesson): ((studentId: string) => void) | undefined {
	const navigation = useRouter()
	const { classGroupId, group, subjectId } = lesson
	const quarter = useGradebookRoute(lesson)?.quarter
	return quarter === undefined
		? undefined
		: (studentId: string): void =>
				navigation.navigate("Student", { classGroupId, group, subjectId, quarter, studentId })
}

export function Roster({ editor, soughtId }: { editor: LogEditor; soughtId?: string }): ReactElement {
	const { lesson, roster, access, changeMark, save } = editor
	const { t } = useWords()
	const totals = useOtherGrades(lesson)
	const openStudent = useStudentOpener(lesson)
	const { refs, focusRow, furthest } = useRowFocus(roster.data?.length ?? 0)
	const isOneLine = useWindowDimensions().width >= ONE_LINE_WIDTH
	const isEditable = access === "full"
	if (!roster.data) return <LoadingOrError query={roster} />
	const soughtAt = roster.data.findIndex(({ studentId }) => studentId === soughtId)
	const neededAt = Math.max(soughtAt, furthest)

	function takeKey(key: string, isHeld: boolean): boolean {
		if (key === "save" && isEditable && !isHeld) save()
		return key === "save"
	}

	return (
		<Box {...keyPressProps(takeKey)} style={!isOneLine && styles.edgeToEdge}>
			<RowsCard rowHeight={isOneLine ? 51 : 73} atFirst={neededAt < 0 ? 0 : neededAt + ROWS_BELOW}>
				{!editor.isMissing && <HeadCounts lessonId={lesson.id} members={roster.data} />}
				{HAS_KEYBOARD && isOneLine && isEditable && <Hint style={styles.hint}>{t("log.keyboard")}</Hint>}
				{roster.data.map(({ studentId, displayName }, index) => (
					<RosterRow
						key={studentId}
						lessonId={lesson.id}
						studentId={studentId}
						index={index}
						name={displayName}
						nameRef={refs[index]}
						ofQuarter={totals && (totals.get(studentId) ?? NO_GRADES)}
						isEditable={isEditable}
						isOneLine={isOneLine}
						isSought={studentId === soughtId}
						onChange={changeMark}
						onOpen={openStudent}
						focusRow={focusRow}
					/>
				))}
			</RowsCard>
		</Box>
	)
}

const styles = StyleSheet.create({
	edgeToEdge: { marginHorizontal: -SPACE.snug },
	counts: { paddingHorizontal: SPACE.snug, paddingVertical: 6, justifyContent: "center" },
	hint: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.tight },
})
