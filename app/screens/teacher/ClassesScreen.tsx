import { quarterId } from "@school-diary/core"
import type { ReactElement } from "react"
import { TabHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { Blank, LoadingOrError } from "../../components/ui/Blank"
import { RowsCard } from "../../components/ui/Card"
import { ListRow } from "../../components/ui/ListRow"
import { classAndGroup, dotted } from "../../helpers/format"
import { useClasses } from "../../hooks/school/classes"
import { useGradebookQuarters } from "../../hooks/school/gradebook"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"

export function ClassesScreen(): ReactElement {
	const { t, format } = useWords()
	const navigation = useRouter()
	const query = useClasses()
	const quarter = useGradebookQuarters().map(quarterId).at(-1)
	const classes = format.sorted(query.data?.classes ?? [], ({ name }) => name)
	const courses = classes.flatMap(({ id: classGroupId, name: className, subjects }) =>
		subjects.map(({ id: subjectId, name, group }) => ({
			title: classAndGroup({ className, group }),
			detail: name,
			course: { classGroupId, group, subjectId },
		})),
	)
	const header = <TabHeader title={t("tab.Classes")} />
	if (classes.length === 0)
		return (
			<Screen header={header}>
				{query.data ? (
					<Blank icon="people-outline" title={t("classes.none")} text={t("classes.noneHelp")} />
				) : (
					<LoadingOrError query={query} />
				)}
			</Screen>
		)

	return (
		<Screen header={header}>
			{quarter && courses.length > 0 && (
				<RowsCard rowHeight={72} title={t("gradebook.all")}>
					{format
						.sorted(courses, ({ title, detail }) => dotted(title, detail))
						.map(({ title, detail, course }) => (
							<ListRow
								key={dotted(title, detail)}
								icon="journal-outline"
								title={title}
								detail={detail}
								onPress={() => navigation.navigate("Gradebook", { ...course, quarter })}
							/>
						))}
				</RowsCard>
			)}
			{classes
				.filter((taught) => taught.isHomeroom)
				.map(({ id, name }) => (
					<RowsCard key={id}>
						<ListRow
							icon="people"
							title={dotted(t("myClass.title"), name)}
							detail={t("myClass.help")}
							onPress={() => navigation.navigate("MyClass", { classGroupId: id })}
						/>
					</RowsCard>
				))}
			<RowsCard rowHeight={66} title={t("classes.finals")}>
				{classes.map(({ id, name }) => (
					<ListRow
						key={id}
						icon="podium-outline"
						title={name}
						onPress={() => navigation.navigate("ClassFinals", { classGroupId: id })}
					/>
				))}
			</RowsCard>
		</Screen>
	)
}
