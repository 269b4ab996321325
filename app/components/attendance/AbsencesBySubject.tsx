import { absenceTotals, groupBy, type Absence, type AbsenceTotals } from "@school-diary/core"
import { useState, type ReactElement } from "react"
import { StyleSheet } from "react-native"
import { SPACE } from "../../helpers/theme"
import { useWords } from "../../hooks/ui/useWords"
import { AppText } from "../ui/AppText"
import { RowsCard } from "../ui/Card"
import { Column, Row } from "../ui/Flex"
import { Icon } from "../ui/Icon"
import { StateBadge } from "../ui/StateBadge"
import { Tappable } from "../ui/Tappable"
import { AbsenceRow } from "./AbsenceRow"

interface SubjectAbsences extends AbsenceTotals {
	id: string
	name: string
	lessons: Absence[]
}

/** A subject's totals, which unfold into its lessons, latest first. */
function SubjectRows({ name, absences, lates, lessons }: SubjectAbsences): ReactElement {
	const { format } = useWords()
	const [isUnfolded, setUnfolded] = useState(false)
	return (
		<>
			<Tappable aria-expanded={isUnfolded} onPress={() => setUnfolded(!isUnfolded)} style={styles.subject}>
				<Column fill gap="hair">
					<AppText bold>{name}</AppText>
					<Row wrap gap="hair">
						{absences > 0 && <StateBadge isSlim state="absent" detail={String(absences)} />}
						{lates > 0 && <StateBadge isSlim state="late" detail={String(lates)} />}
					</Row>
				</Column>
				<Icon name={isUnfolded ? "chevron-up" : "chevron-down"} />
			</Tappable>
			{isUnfolded && (
				<Column style={styles.lessons}>
					{[...lessons].reverse().map((lesson) => (
						<AbsenceRow key={lesson.id} lesson={lesson} title={format.weekdayAndDate(lesson.date)} />
					))}
				</Column>
			)}
		</>
	)
}

/** The most missed subject first. */
export function AbsencesBySubject({ lessons }: { lessons: Absence[] }): ReactElement {
	const { format } = useWords()
	const subjects = [...groupBy(lessons, ({ subjectId }) => subjectId)].map(([id, own]) => ({
		id,
		name: own[0].subjectName,
		lessons: own,
		...absenceTotals(own),
	}))
	return (
		<RowsCard>
			{format
				.sorted(subjects, ({ name }) => name)
				.sort((one, other) => other.absences - one.absences || other.lates - one.lates)
				.map((subject) => (
					<SubjectRows key={subject.id} {...subject} />
				))}
		</RowsCard>
	)
}

const styles = StyleSheet.create({
	subject: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.snug,
		paddingHorizontal: SPACE.gutter,
		paddingVertical: SPACE.snug,
	},
	lessons: { paddingLeft: SPACE.gutter },
})
