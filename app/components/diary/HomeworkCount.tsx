import { addDays, type Assignment } from "@school-diary/core"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { dotted } from "../../helpers/format"
import { SPACE } from "../../helpers/theme"
import { useNextDayHomework } from "../../hooks/school/homework"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"
import { AppText } from "../ui/AppText"
import { Icon } from "../ui/Icon"
import { Box } from "../ui/primitives"
import { Tappable } from "../ui/Tappable"

/** Opens the homework list, and says how much is left for the next day of lessons. */
export function HomeworkCount({
	assignments,
	today,
}: {
	assignments: Assignment[]
	today: string
}): ReactElement {
	const { t, format } = useWords()
	const navigation = useRouter()
	const next = useNextDayHomework(assignments, today)
	const state =
		next &&
		t(next.date === addDays(today, 1) ? "homework.forTomorrow" : "homework.forDate", {
			date: format.dayAndMonth(next.date),
			state: next.left > 0 ? t("homework.left", { left: next.left }) : t("homework.allDone"),
		})
	return (
		<Tappable
			aria-label={dotted(t("homework.title"), state)}
			onPress={() => navigation.navigate("Homework")}
			style={styles.button}
		>
			<Icon
				name={next?.left === 0 ? "checkmark-circle" : "home"}
				size={18}
				color={next?.left === 0 ? "goodInk" : "brand"}
			/>
			<Box style={styles.words}>
				<AppText size="small" bold color="brand">
					{t("homework.title")}
				</AppText>
				{!!state && <AppText size="small">{state}</AppText>}
			</Box>
			<Icon name="chevron-forward" size={16} color="inkSoft" />
		</Tappable>
	)
}

const styles = StyleSheet.create({
	button: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.tight,
		paddingHorizontal: SPACE.snug,
	},
	words: {
		flex: 1,
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "space-between",
		columnGap: SPACE.tight,
	},
})
