import type { TopicLine, TopicUse } from "@school-diary/core"
import { useState, type ReactElement } from "react"
import { SPACE } from "../../helpers/theme"
import { themedStyles } from "../../hooks/ui/useTheme"
import { useWords } from "../../hooks/ui/useWords"
import { AppText, Hint } from "../ui/AppText"
import { Button } from "../ui/Button"
import { RowsCard } from "../ui/Card"
import { Column, Row } from "../ui/Flex"
import { Icon } from "../ui/Icon"
import { Box } from "../ui/primitives"
import { Tappable } from "../ui/Tappable"

export interface TopicRowsProps {
	title: string
	lines: TopicLine[]
	uses?: (TopicUse | null)[]
	/** The place of the line that a log would offer. */
	next?: number
	onPick?: (line: TopicLine) => void
}

/** Lines further above the next one are folded away. */
const LINES_BEFORE_NEXT = 2

export function TopicRows({ title, lines, uses, next, onPick }: TopicRowsProps): ReactElement {
	const { t, format } = useWords()
	const styles = useStyles()
	const [isUnfolded, setUnfolded] = useState(false)
	const first = isUnfolded ? 0 : (next ?? 0) - LINES_BEFORE_NEXT
	return (
		<RowsCard rowHeight={60} title={title}>
			{first > 0 && <Button look="bare" label={t("common.older")} onPress={() => setUnfolded(true)} />}
			{lines.map((line, index) => {
				if (index < first) return null
				const use = uses?.[index]
				const style = [styles.row, index === next && styles.next]
				const content = (
					<>
						<Hint size="body" style={styles.number}>
							{index + 1}
						</Hint>
						<Column fill>
							<AppText bold={!use} color={use ? "inkSoft" : "ink"}>
								{line.topic}
							</AppText>
							{line.homework !== null && !use && <Hint>{line.homework}</Hint>}
							{use && (
								<Row gap="hair">
									<Icon name="checkmark" size={16} color="goodInk" />
									<Hint color="goodInk">{format.dayAndMonth(use.date)}</Hint>
								</Row>
							)}
							{index === next && (
								<Hint bold color="brand">
									{t("topics.next")}
								</Hint>
							)}
						</Column>
					</>
				)
				return onPick ? (
					<Tappable key={index} onPress={() => onPick(line)} style={style}>
						{content}
					</Tappable>
				) : (
					<Box key={index} style={style}>
						{content}
					</Box>
				)
			})}
		</RowsCard>
	)
}

const useStyles = themedStyles((palette) => ({
	row: { flexDirection: "row", gap: SPACE.snug, paddingHorizontal: SPACE.snug, paddingVertical: SPACE.tight },
	next: { backgroundColor: palette.brandWash },
	number: { minWidth: SPACE.wide, flexShrink: 0, textAlign: "right" },
}))
