import { quarterId } from "@school-diary/core"
import { useState, type ReactElement } from "react"
import { GradebookTable, type GradebookOrder } from "../../components/gradebook/GradebookTable"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { TopicsButton } from "../../components/topics/TopicsButton"
import { AppText } from "../../components/ui/AppText"
import { Blank, LoadingOrError } from "../../components/ui/Blank"
import { Choices } from "../../components/ui/Choices"
import { Row } from "../../components/ui/Flex"
import { Icon } from "../../components/ui/Icon"
import { Tappable } from "../../components/ui/Tappable"
import { RADIUS, SPACE } from "../../helpers/theme"
import { useCourseNames, useGradebook, useGradebookQuarters } from "../../hooks/school/gradebook"
import { useRouter } from "../../hooks/ui/useRouter"
import { themedStyles } from "../../hooks/ui/useTheme"
import { useWords } from "../../hooks/ui/useWords"
import type { GradebookRoute } from "../../types/navigation"

export function GradebookScreen({ classGroupId, group, subjectId, quarter }: GradebookRoute): ReactElement {
	const { t } = useWords()
	const styles = useStyles()
	const navigation = useRouter()
	const route = { classGroupId, group, subjectId, quarter }
	const names = useCourseNames(route)
	const quarters = useGradebookQuarters()
	const query = useGradebook(route)
	const [order, setOrder] = useState<GradebookOrder>("name")
	const [isNarrowed, setNarrowed] = useState(false)
	const short = query.data?.rows.filter((row) => row.shortfall) ?? []

	if (!names)
		return (
			<Screen header={<DetailHeader title={t("gradebook.title")} />}>
				<Blank icon="journal-outline" title={t("gradebook.notYours")} text={t("gradebook.notYoursHelp")} />
			</Screen>
		)
	return (
		<Screen
			isList
			header={
				<DetailHeader
					title={names.className}
					subtitle={names.subjectName}
					action={<TopicsButton {...route} />}
				/>
			}
		>
			<Row wrap style={styles.tools}>
				<Choices
					label={t("grades.term")}
					options={quarters.map((one) => ({ value: quarterId(one), label: t(`term.short.${one.term}`) }))}
					chosen={quarter}
					onChoose={(chosen) => navigation.setParams({ quarter: chosen })}
				/>
				{short.length > 0 && (
					<Tappable
						role="checkbox"
						aria-checked={isNarrowed}
						onPress={() => setNarrowed(!isNarrowed)}
						style={styles.filter}
					>
						<Icon name={isNarrowed ? "close-circle" : "funnel-outline"} size={18} color="cautionInk" />
						<AppText size="badge" bold color="cautionInk">
							{t("gradebook.toAsk", { students: short.length })}
						</AppText>
					</Tappable>
				)}
			</Row>
			{!query.data ? (
				<LoadingOrError query={query} />
			) : query.data.rows.length === 0 ? (
				<Blank icon="people-outline" title={t("gradebook.nobody")} text={t("gradebook.nobodyHelp")} />
			) : (
				<GradebookTable
					key={quarter}
					route={route}
					lessons={query.data.lessons}
					rows={isNarrowed && short.length > 0 ? short : query.data.rows}
					order={order}
					onOrder={setOrder}
				/>
			)}
		</Screen>
	)
}

const useStyles = themedStyles((palette) => ({
	tools: { justifyContent: "space-between", paddingHorizontal: SPACE.snug, paddingVertical: SPACE.tight },
	filter: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.hair,
		paddingHorizontal: SPACE.snug,
		borderRadius: RADIUS.chip,
		backgroundColor: palette.cautionWash,
	},
}))
