import type { Lesson } from "@school-diary/core"
import { useState, type ReactElement } from "react"
import { StyleSheet } from "react-native"
import { dotted } from "../../helpers/format"
import { SPACE } from "../../helpers/theme"
import { useWords } from "../../hooks/ui/useWords"
import { AppText, Hint } from "../ui/AppText"
import { Column } from "../ui/Flex"
import { Icon } from "../ui/Icon"
import { Tappable } from "../ui/Tappable"

/** The last lesson's topic and homework, folded to a line until tapped. */
export function LastLesson({ lesson }: { lesson: Lesson }): ReactElement {
	const { t, format } = useWords()
	const [isOpen, setOpen] = useState(false)
	return (
		<Tappable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.row}>
			<Column fill>
				<Hint size="badge">{dotted(t("log.previous"), format.dayAndMonth(lesson.date))}</Hint>
				<AppText size="small" numberOfLines={isOpen ? undefined : 1}>
					{dotted(lesson.topic, lesson.homework)}
				</AppText>
			</Column>
			<Icon name={isOpen ? "chevron-up" : "chevron-down"} size={18} color="inkSoft" />
		</Tappable>
	)
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: SPACE.tight, paddingHorizontal: SPACE.tight },
})
