import {
	addTotals,
	averageOf,
	COMMENT_LIMIT,
	formatAverage,
	totalOf,
	type GradeTotal,
	type Mark,
} from "@school-diary/core"
import { memo, useCallback, useState, type ReactElement } from "react"
import { Platform, StyleSheet } from "react-native"
import { SPACE, TARGET } from "../../helpers/theme"
import { useShownMark } from "../../hooks/school/logs"
import { useWords } from "../../hooks/ui/useWords"
import { AppText, Hint } from "../ui/AppText"
import { Field } from "../ui/Field"
import { Column, Row } from "../ui/Flex"
import { Icon } from "../ui/Icon"
import { Tappable } from "../ui/Tappable"
import { AttendanceKey, GradeKey } from "./MarkKeys"

interface RosterRowProps {
	lessonId: string
	studentId: string
	name: string
	/** The grades of the quarter's other lessons; null when they are not known. */
	ofQuarter: GradeTotal | null
	isEditable: boolean
	onChange: (studentId: string, change: Partial<Mark>) => void
}

const GRADES = [2, 3, 4, 5]

interface NameLineProps {
	name: string
	average: number | null | undefined
	hasComment: boolean
	isCommenting: boolean
	isEditable: boolean
	onCommenting: (isCommenting: boolean) => void
}

const NameLine = memo(function NameLine({
	name,
	average,
	hasComment,
	isCommenting,
	isEditable,
	onCommenting,
}: NameLineProps): ReactElement {
	const { t } = useWords()
	return (
		<Row style={styles.person}>
			<Column fill>
				<AppText bold>{name}</AppText>
			</Column>
			{average !== undefined && (
				<Hint role="img" aria-label={`${t("grades.average")} ${formatAverage(average)}`}>
					{formatAverage(average)}
				</Hint>
			)}
			<Tappable
				aria-label={t("log.comment")}
				aria-expanded={isCommenting}
				disabled={!isEditable}
				onPress={() => onCommenting(!isCommenting)}
				style={styles.comment}
			>
				<Icon
					name={hasComment ? "chatbubble" : "chatbubble-outline"}
					size={20}
					color={hasComment ? "brand" : "inkSoft"}
				/>
			</Tappable>
		</Row>
	)
})

export const RosterRow = memo(function RosterRow({
	lessonId,
	studentId,
	name,
	ofQuarter,
	isEditable,
	onChange,
}: RosterRowProps): ReactElement {
	const { t } = useWords()
	const [isCommenting, setCommenting] = useState(false)
	const { attendance, grade, comment } = useShownMark(lessonId, studentId)
	const average = ofQuarter ? averageOf(addTotals(ofQuarter, totalOf([grade]))) : undefined
	const change = useCallback((part: Partial<Mark>) => onChange(studentId, part), [onChange, studentId])

	return (
		<Column role="group" aria-label={name} gap="hair" style={styles.student}>
			<Row wrap style={styles.parts}>
				<NameLine
					name={name}
					average={average}
					hasComment={!!comment}
					isCommenting={isCommenting}
					isEditable={isEditable}
					onCommenting={setCommenting}
				/>
				<Row style={styles.keys}>
					<AttendanceKey
						value="absent"
						isOn={attendance === "absent"}
						isEnabled={isEditable}
						onChange={change}
					/>
					<AttendanceKey value="late" isOn={attendance === "late"} isEnabled={isEditable} onChange={change} />
					{GRADES.map((value) => (
						<GradeKey
							key={value}
							value={value}
							isOn={grade === value}
							isEnabled={isEditable && attendance !== "absent"}
							onChange={change}
						/>
					))}
				</Row>
			</Row>
			{isCommenting && isEditable ? (
				<Field
					label={t("log.comment")}
					labelInside
					autoFocus
					multiline
					maxLength={COMMENT_LIMIT}
					value={comment ?? ""}
					onChangeText={(text) => change({ comment: text })}
				/>
			) : (
				!!comment && <Hint style={styles.note}>{comment}</Hint>
			)}
		</Column>
	)
})

const KEY_GAP = 3

const styles = StyleSheet.create({
	student: {
		paddingHorizontal: 6,
		paddingBottom: SPACE.tight,
		paddingTop: SPACE.hair,
		// A browser would otherwise paint all forty rows again on each tap.
		...Platform.select<object>({ web: { contentVisibility: "auto", containIntrinsicHeight: "auto 88px" } }),
	},
	parts: { rowGap: 0 },
	person: { flexGrow: 20, flexShrink: 1, flexBasis: 260, paddingLeft: SPACE.tight },
	comment: { alignItems: "center" },
	note: { paddingHorizontal: SPACE.tight },
	keys: { flexGrow: 1, flexBasis: 6 * TARGET + 5 * KEY_GAP, gap: KEY_GAP },
})
