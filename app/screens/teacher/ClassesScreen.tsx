import type { ReactElement } from "react"
import { TabHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { Blank, LoadingOrError } from "../../components/ui/Blank"
import { RowsCard } from "../../components/ui/Card"
import { ListRow } from "../../components/ui/ListRow"
import { dotted } from "../../helpers/format"
import { useClasses } from "../../hooks/school/classes"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"

export function ClassesScreen(): ReactElement {
	const { t, format } = useWords()
	const navigation = useRouter()
	const query = useClasses()
	const classes = format.sorted(query.data?.classes ?? [], ({ name }) => name)
	return (
		<Screen header={<TabHeader title={t("tab.Classes")} />}>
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
			{!query.data ? (
				<LoadingOrError query={query} />
			) : classes.length === 0 ? (
				<Blank icon="people-outline" title={t("classes.none")} text={t("classes.noneHelp")} />
			) : (
				<RowsCard title={t("classes.finals")}>
					{classes.map(({ id, name, subjects }) => (
						<ListRow
							key={id}
							icon="podium-outline"
							title={name}
							detail={dotted(...new Set(subjects.map((subject) => subject.name)))}
							onPress={() => navigation.navigate("ClassFinals", { classGroupId: id })}
						/>
					))}
				</RowsCard>
			)}
		</Screen>
	)
}
