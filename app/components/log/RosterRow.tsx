import { COMMENT_LIMIT, formatAverage, type Mark } from "@school-diary/core"
import { memo, useState, type ReactElement } from "react"
import { RADIUS, SPACE, TARGET } from "../../helpers/theme"
import type { RosterLine } from "../../hooks/useLogEditor"
import { themedStyles } from "../../hooks/useTheme"
import { useWords } from "../../hooks/useWords"
import { AppText, Hint } from "../ui/AppText"
import { Field } from "../ui/Field"
import { Column, Row } from "../ui/Flex"
import { Icon } from "../ui/Icon"
import { Tappable } from "../ui/Tappable"

interface RosterRowProps extends RosterLine {
	isEditable: boolean
	onChange: (studentId: string, change: Partial<Mark>) => void
}

const GRADES = [2, 3, 4, 5]
const ATTENDANCE_KEYS = [
	{ value: "absent", icon: "close" },
	{ value: "late", icon: "time-outline" },
] as const

/** One student. Each key is a toggle: a second tap makes them present again, or takes the grade back. */
export const RosterRow = memo(function RosterRow({
	studentId,
	name,
	average,
	attendance,
	grade,
	comment,
	isEditable,
	onChange,
}: RosterRowProps): ReactElement {
	const { t } = useWords()
	const styles = useStyles()
	const [isCommenting, setCommenting] = useState(false)
	const isAbsent = attendance === "absent"

	return (
		<Column role="group" aria-label={name} gap="hair" style={styles.student}>
			<Row wrap style={styles.parts}>
				<Row style={styles.person}>
					<Column fill>
						<AppText bold>{name}</AppText>
					</Column>
					<Hint role="img" aria-label={`${t("grades.average")} ${formatAverage(average)}`}>
						{formatAverage(average)}
					</Hint>
					<Tappable
						aria-label={t("log.comment")}
						aria-expanded={isCommenting}
						disabled={!isEditable}
						onPress={() => setCommenting(!isCommenting)}
						style={styles.comment}
					>
						<Icon
							name={comment ? "chatbubble" : "chatbubble-outline"}
							size={20}
							color={comment ? "brand" : "inkSoft"}
						/>
					</Tappable>
				</Row>
				<Row style={styles.keys}>
					{ATTENDANCE_KEYS.map(({ value, icon }) => (
						<Tappable
							key={value}
							role="checkbox"
							aria-label={t(`state.${value}`)}
							aria-checked={attendance === value}
							disabled={!isEditable}
							onPress={() => onChange(studentId, { attendance: attendance === value ? "present" : value })}
							style={[styles.key, attendance === value && styles[value]]}
						>
							<Icon name={icon} size={22} color={attendance === value ? "onBright" : "inkSoft"} />
						</Tappable>
					))}
					{GRADES.map((value) => (
						<Tappable
							key={value}
							role="checkbox"
							aria-label={`${t("grades.grade")} ${value}`}
							aria-checked={grade === value}
							disabled={!isEditable || isAbsent}
							onPress={() => onChange(studentId, { grade: grade === value ? null : value })}
							style={[styles.key, isAbsent && styles.off, grade === value && styles.given]}
						>
							<AppText size="section" bold color={grade === value ? "onBrand" : isAbsent ? "edge" : "ink"}>
								{value}
							</AppText>
						</Tappable>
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
					onChangeText={(text) => onChange(studentId, { comment: text })}
				/>
			) : (
				!!comment && <Hint style={styles.note}>{comment}</Hint>
			)}
		</Column>
	)
})

const KEY_GAP = 3

const useStyles = themedStyles((palette) => ({
	student: { paddingHorizontal: 6, paddingBottom: SPACE.tight, paddingTop: SPACE.hair },
	parts: { rowGap: 0 },
	person: { flexGrow: 20, flexShrink: 1, flexBasis: 260, paddingLeft: SPACE.tight },
	comment: { alignItems: "center" },
	note: { paddingHorizontal: SPACE.tight },
	keys: { flexGrow: 1, flexBasis: 6 * TARGET + 5 * KEY_GAP, gap: KEY_GAP },
	key: {
		flex: 1,
		alignItems: "center",
		borderRadius: RADIUS.chip,
		borderWidth: 1,
		borderColor: palette.edge,
	},
	absent: { borderWidth: 2, borderColor: palette.alertInk, backgroundColor: palette.absentFill },
	late: { borderWidth: 2, borderColor: palette.cautionInk, backgroundColor: palette.lateFill },
	given: { borderColor: palette.brand, backgroundColor: palette.brand },
	off: { borderColor: palette.hairline },
}))
