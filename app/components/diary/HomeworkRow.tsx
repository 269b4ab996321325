import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { dotted } from "../../helpers/format"
import { SPACE } from "../../helpers/theme"
import { useTicks, type Tickable } from "../../hooks/school/homework"
import { useWords } from "../../hooks/ui/useWords"
import { AppText, Hint } from "../ui/AppText"
import { Badge } from "../ui/Badge"
import { Column, Row } from "../ui/Flex"
import { Icon } from "../ui/Icon"
import { LinkedText } from "../ui/LinkedText"
import { Tappable } from "../ui/Tappable"

interface HomeworkRowProps {
	assignment: Tickable
	title: string
	detail?: string
}

/** Homework in full, with its tick. The text lies outside the tick's target, so that it can be copied and its links tapped. */
export function HomeworkRow({ assignment, title, detail }: HomeworkRowProps): ReactElement {
	const { t } = useWords()
	const { tickOf, toggle } = useTicks()
	const tick = tickOf(assignment)
	const isDone = tick === "done"
	return (
		<Column style={styles.row}>
			<Tappable
				role="checkbox"
				aria-checked={isDone}
				aria-label={dotted(title, detail, assignment.text)}
				onPress={() => toggle(assignment)}
				style={styles.tick}
			>
				<Column fill>
					<AppText bold>{title}</AppText>
					{!!detail && <Hint>{detail}</Hint>}
				</Column>
				<Icon
					name={isDone ? "checkmark-circle" : "ellipse-outline"}
					size={28}
					color={isDone ? "goodInk" : "edge"}
				/>
			</Tappable>
			<LinkedText color={isDone ? "inkSoft" : "ink"}>{assignment.text}</LinkedText>
			{tick === "changed" && (
				<Row style={styles.changed}>
					<Badge tone="caution" icon="create-outline" label={t("homework.changedSinceTick")} />
				</Row>
			)}
		</Column>
	)
}

const styles = StyleSheet.create({
	row: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.hair, paddingBottom: SPACE.snug },
	tick: { flexDirection: "row", alignItems: "center", gap: SPACE.hair, paddingVertical: SPACE.hair },
	changed: { marginTop: SPACE.tight },
})
