import type { Lesson, TopicLine } from "@school-diary/core"
import type { ReactElement } from "react"
import { classAndGroup, dotted } from "../../helpers/format"
import { RADIUS, SPACE } from "../../helpers/theme"
import { useTopicFiller, useTopicOffer } from "../../hooks/school/topics"
import { useAction } from "../../hooks/ui/useAction"
import { useRouter } from "../../hooks/ui/useRouter"
import { themedStyles } from "../../hooks/ui/useTheme"
import { useWords } from "../../hooks/ui/useWords"
import { AppText, Hint } from "../ui/AppText"
import { Column, Row } from "../ui/Flex"
import { Icon } from "../ui/Icon"
import { FailureNotice } from "../ui/Notice"
import { Tappable } from "../ui/Tappable"

/** One row of a log: the topic that a tap fills in, and the way to the whole list. It stays, so the roster does not jump. */
export function TopicOffer({ lesson }: { lesson: Lesson }): ReactElement {
	const { t } = useWords()
	const styles = useStyles()
	const navigation = useRouter()
	const { hasTopic, fill } = useTopicFiller(lesson)
	const offer = useTopicOffer(lesson, !!fill && !hasTopic)
	const take = useAction(async (line: TopicLine) => fill?.(line))
	const line = offer?.line
	const source = offer?.parallel
		? t("topics.asIn", { className: classAndGroup(offer.parallel) })
		: t("topics.next")
	return (
		<>
			<Row gap="hair" style={styles.row}>
				{line && (
					<Tappable
						aria-label={`${source}: ${dotted(line.topic, line.homework)}`}
						onPress={() => take.run(line)}
						style={[styles.key, styles.offer]}
					>
						<Icon name="add-circle" size={20} />
						<Column fill>
							<Hint size="badge">{source}</Hint>
							<AppText size="small" bold numberOfLines={1}>
								{line.topic}
							</AppText>
						</Column>
					</Tappable>
				)}
				<Tappable
					aria-label={t("topics.title")}
					onPress={() => navigation.navigate("Topics", { course: lesson, lesson })}
					style={styles.key}
				>
					{!line && (
						<AppText size="small" bold color="brand">
							{t("topics.title")}
						</AppText>
					)}
					<Icon name="list-outline" />
				</Tappable>
			</Row>
			<FailureNotice failure={take.failure} />
		</>
	)
}

const useStyles = themedStyles((palette) => ({
	row: { justifyContent: "flex-end" },
	key: { flexDirection: "row", alignItems: "center", gap: SPACE.tight, paddingHorizontal: SPACE.tight },
	offer: {
		flex: 1,
		paddingVertical: SPACE.hair,
		borderRadius: RADIUS.tile,
		backgroundColor: palette.brandWash,
	},
}))
