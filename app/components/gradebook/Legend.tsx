import { UNTOUCHED_MARK } from "@school-diary/core"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { SPACE } from "../../helpers/theme"
import { useWords } from "../../hooks/ui/useWords"
import { Hint } from "../ui/AppText"
import { Row } from "../ui/Flex"
import { Icon } from "../ui/Icon"
import { MarkSign } from "./MarkCell"
import { SHORTFALL_ICONS } from "./NameCell"

const SIGNS = [
	{ means: "state.absent", sign: <Icon name="close" size={20} color="alertInk" /> },
	{ means: "state.late", sign: <Icon name="time-outline" size={20} color="cautionInk" /> },
	{ means: "gradebook.comment", sign: <MarkSign mark={{ ...UNTOUCHED_MARK, grade: 5, comment: "" }} /> },
	{ means: "gradebook.unsent", sign: <MarkSign mark={{ ...UNTOUCHED_MARK, grade: 5 }} isUnsent /> },
	{ means: "gradebook.few", sign: <Icon name={SHORTFALL_ICONS.few} size={16} color="cautionInk" /> },
	{
		means: "gradebook.noneLately",
		sign: <Icon name={SHORTFALL_ICONS.noneLately} size={16} color="cautionInk" />,
	},
	{ means: "gradebook.colleague", sign: <Icon name="lock-closed" size={16} color="inkSoft" /> },
	{ means: "gradebook.elsewhere", sign: <Icon name="enter-outline" size={16} color="inkSoft" /> },
	{ means: "gradebook.left", sign: <Icon name="exit-outline" size={16} color="inkSoft" /> },
] as const

export function Legend(): ReactElement {
	const { t } = useWords()
	return (
		<Row wrap style={[styles.legend, { marginBottom: useSafeAreaInsets().bottom }]}>
			{SIGNS.map(({ means, sign }) => (
				<Row key={means} style={styles.entry}>
					{sign}
					<Hint size="badge">{t(means)}</Hint>
				</Row>
			))}
		</Row>
	)
}

const styles = StyleSheet.create({
	legend: { padding: SPACE.snug },
	entry: { maxWidth: "100%", paddingRight: SPACE.snug },
})
