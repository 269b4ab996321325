import {
	addTotals,
	averageOf,
	COMMENT_LIMIT,
	formatAverage,
	totalOf,
	type GradeTotal,
	type Mark,
} from "@school-diary/core"
import { useState, type ReactElement, type Ref } from "react"
import { Platform, View } from "react-native"
import { RADIUS, SPACE, TARGET } from "../../helpers/theme"
import { useShownMark } from "../../hooks/school/logs"
import { themedStyles } from "../../hooks/ui/useTheme"
import { useWords } from "../../hooks/ui/useWords"
import { keyPressProps } from "../../services/phone/keyboard"
import { AppText, Hint } from "../ui/AppText"
import { Field } from "../ui/Field"
import { Column, Row } from "../ui/Flex"
import { Box } from "../ui/primitives"
import { Spotlight } from "../ui/Spotlight"
import { Tappable } from "../ui/Tappable"
import { AttendanceKey, CommentKey, GradeKey } from "./MarkKeys"
import { effectOfKey } from "./rosterKeys"

interface StudentProps {
	studentId: string
	index: number
	name: string
	nameRef: Ref<View> | undefined
	isOneLine: boolean
	/** Opens the student's page. A substitute has none. */
	onOpen: ((studentId: string) => void) | undefined
}

interface RosterRowProps extends StudentProps {
	lessonId: string
	/** The grades of the quarter's other lessons; null when they are not known. */
	ofQuarter: GradeTotal | null
	isEditable: boolean
	/** The log was opened at this student. */
	isSought: boolean
	onChange: (studentId: string, change: Partial<Mark>) => void
	focusRow: (index: number) => void
}

const GRADES = [2, 3, 4, 5]

function NameLine({
	studentId,
	index,
	name,
	nameRef,
	isOneLine,
	onOpen,
	average,
}: StudentProps & { average: number | null | undefined }): ReactElement {
	const { t } = useWords()
	const styles = useStyles()
	const style = [styles.person, isOneLine ? styles.personBeside : styles.personAbove]
	const line = (
		<Row>
			<Hint style={styles.number}>{index + 1}</Hint>
			<Column fill>
				<AppText bold>{name}</AppText>
			</Column>
			{average !== undefined && (
				<Hint role="img" aria-label={`${t("grades.average")} ${formatAverage(average)}`}>
					{formatAverage(average)}
				</Hint>
			)}
		</Row>
	)
	return onOpen ? (
		<Tappable ref={nameRef} onPress={() => onOpen(studentId)} style={style}>
			{line}
		</Tappable>
	) : (
		<View ref={nameRef} tabIndex={0} style={style}>
			{line}
		</View>
	)
}

export function RosterRow({
	lessonId,
	ofQuarter,
	isEditable,
	isSought,
	onChange,
	focusRow,
	...student
}: RosterRowProps): ReactElement {
	const { studentId, index, name, isOneLine } = student
	const { t } = useWords()
	const styles = useStyles()
	const [isCommenting, setCommenting] = useState(false)
	const { attendance, grade, comment } = useShownMark(lessonId, studentId)
	const isAbsent = attendance === "absent"
	const average = ofQuarter ? averageOf(addTotals(ofQuarter, totalOf([grade]))) : undefined
	const change = (part: Partial<Mark>): void => onChange(studentId, part)

	function takeKey(key: string, isHeld: boolean): boolean {
		const effect = isEditable ? effectOfKey(key, isAbsent) : undefined
		// A digit held too long must not grade the rest of the class.
		if (!effect || (isHeld && effect.change)) return false
		if (effect.change) change(effect.change)
		focusRow(index + effect.step)
		return true
	}

	return (
		<Box role="group" aria-label={name} style={[styles.student, isSought && styles.sought]}>
			{isSought && <Spotlight />}
			<Box {...keyPressProps(takeKey)} style={isOneLine ? styles.oneLine : styles.twoLines}>
				<NameLine {...student} average={average} />
				<Box style={[styles.keys, !isOneLine && styles.keysBelow]}>
					<AttendanceKey value="absent" isOn={isAbsent} isEnabled={isEditable} onChange={change} />
					<AttendanceKey value="late" isOn={attendance === "late"} isEnabled={isEditable} onChange={change} />
					{GRADES.map((value) => (
						<GradeKey
							key={value}
							value={value}
							isOn={grade === value}
							isEnabled={isEditable && !isAbsent}
							onChange={change}
						/>
					))}
					<CommentKey
						hasComment={!!comment}
						isOpen={isCommenting}
						isEnabled={isEditable}
						onToggle={setCommenting}
					/>
				</Box>
			</Box>
			{isCommenting && isEditable ? (
				<Box style={styles.note}>
					<Field
						label={t("log.comment")}
						labelInside
						autoFocus
						multiline
						maxLength={COMMENT_LIMIT}
						value={comment ?? ""}
						onChangeText={(text) => change({ comment: text })}
					/>
				</Box>
			) : (
				!!comment && <Hint style={styles.note}>{comment}</Hint>
			)}
		</Box>
	)
}

/** A browser would otherwise paint all forty rows again on each tap. */
const paintedInView = (height: number): object | undefined =>
	Platform.select<object>({ web: { contentVisibility: "auto", containIntrinsicHeight: `auto ${height}px` } })

const useStyles = themedStyles((palette) => ({
	student: { paddingTop: 2, paddingBottom: SPACE.hair },
	sought: { position: "relative", zIndex: 0 },
	oneLine: { flexDirection: "row", alignItems: "center", ...paintedInView(TARGET) },
	twoLines: { ...paintedInView(66) },
	person: { paddingRight: SPACE.snug, borderRadius: RADIUS.tile, outlineOffset: -2 },
	personBeside: { flex: 1, minHeight: TARGET, justifyContent: "center" },
	// The name's target runs down beside the keys, which gives it a thumb's room without a line of that height.
	personAbove: { paddingBottom: TARGET },
	number: { minWidth: 36, textAlign: "right", flexShrink: 0 },
	keys: {
		flexDirection: "row",
		minWidth: 7 * TARGET,
		marginRight: SPACE.hair,
		borderRadius: RADIUS.tile,
		backgroundColor: palette.canvas,
	},
	keysBelow: { alignSelf: "flex-end", width: "86%", marginTop: -TARGET },
	note: { paddingHorizontal: SPACE.snug, paddingTop: SPACE.hair },
}))
