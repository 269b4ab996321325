import { ATTENDANCE, totalOf, type RosterMember } from "@school-diary/core"
import { memo, useDeferredValue, type ReactElement } from "react"
import { StyleSheet } from "react-native"
import { SPACE } from "../../helpers/theme"
import { useOtherGrades } from "../../hooks/school/gradebook"
import type { LogEditor } from "../../hooks/school/logEditor"
import { useHeadCounts } from "../../hooks/school/logs"
import { LoadingOrError } from "../ui/Blank"
import { RowsCard } from "../ui/Card"
import { Row } from "../ui/Flex"
import { StateBadge } from "../ui/StateBadge"
import { RosterRow } from "./RosterRow"

const NO_GRADES = totalOf([])

const Badges = memo(function Badges({ counts }: { counts: number[] }): ReactElement {
	return (
		<Row wrap gap="hair" style={styles.counts}>
			{ATTENDANCE.map((state, index) => (
				<StateBadge key={state} state={state} detail={String(counts[index])} />
			))}
		</Row>
	)
})

/** The counts also explain the keys' icons. They follow a moment after the key that was tapped. */
function HeadCounts({ lessonId, members }: { lessonId: string; members: RosterMember[] }): ReactElement {
	const counts = useHeadCounts(lessonId, members)
	return <Badges counts={useDeferredValue(counts)} />
}

export function Roster({ editor }: { editor: LogEditor }): ReactElement {
	const { lesson, roster, access, changeMark } = editor
	const totals = useOtherGrades(lesson)
	if (!roster.data) return <LoadingOrError query={roster} />
	return (
		<RowsCard>
			{!editor.isMissing && <HeadCounts lessonId={lesson.id} members={roster.data} />}
			{roster.data.map(({ studentId, displayName }) => (
				<RosterRow
					key={studentId}
					lessonId={lesson.id}
					studentId={studentId}
					name={displayName}
					ofQuarter={totals && (totals.get(studentId) ?? NO_GRADES)}
					isEditable={access === "full"}
					onChange={changeMark}
				/>
			))}
		</RowsCard>
	)
}

const styles = StyleSheet.create({
	counts: { padding: SPACE.snug },
})
