import { useState, type ReactElement } from "react"
import { ClassResults } from "../../components/classes/ClassResults"
import { ClassWeek } from "../../components/classes/ClassWeek"
import { DayAttendance } from "../../components/classes/DayAttendance"
import { Board } from "../../components/messages/Board"
import { DetailHeader, TabHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { Awaited, Blank } from "../../components/ui/Blank"
import { Button } from "../../components/ui/Button"
import { RowsCard } from "../../components/ui/Card"
import { Choices } from "../../components/ui/Choices"
import { ListRow } from "../../components/ui/ListRow"
import { dotted } from "../../helpers/format"
import { useCanWrite } from "../../hooks/useAccount"
import { useRouter } from "../../hooks/useRouter"
import { useView } from "../../hooks/useView"
import { useWords } from "../../hooks/useWords"
import type { ClassRoute } from "../../types/navigation"

const SECTIONS = {
	attendance: DayAttendance,
	timetable: ClassWeek,
	ranking: ClassResults,
	announcements: ClassBoard,
}
const SECTION_NAMES = Object.keys(SECTIONS) as (keyof typeof SECTIONS)[]

function useClassName(classGroupId: string): string | undefined {
	return useView("classes").data?.classes.find(({ id }) => id === classGroupId)?.name
}

function ClassBoard({ classGroupId }: ClassRoute): ReactElement {
	const { t } = useWords()
	const navigation = useRouter()
	return (
		<>
			<Button
				icon="add"
				label={t("board.new")}
				disabled={!useCanWrite()}
				onPress={() => navigation.navigate("AnnouncementEditor", { classGroupId })}
			/>
			<Board />
		</>
	)
}

export function ClassesScreen(): ReactElement {
	const { t, format } = useWords()
	const navigation = useRouter()
	const view = useView("classes")
	const classes = format.sorted(view.data?.classes ?? [], ({ name }) => name)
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
			{!view.data ? (
				<Awaited source={view} />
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

export function ClassFinalsScreen({ classGroupId }: ClassRoute): ReactElement {
	const { t } = useWords()
	return (
		<Screen header={<DetailHeader title={t("classes.finals")} subtitle={useClassName(classGroupId)} />}>
			<ClassResults classGroupId={classGroupId} withFinals />
		</Screen>
	)
}

export function MyClassScreen({ classGroupId }: ClassRoute): ReactElement {
	const { t } = useWords()
	const [section, setSection] = useState<keyof typeof SECTIONS>("attendance")
	const Section = SECTIONS[section]
	return (
		<Screen header={<DetailHeader title={t("myClass.title")} subtitle={useClassName(classGroupId)} />}>
			<Choices
				label={t("myClass.title")}
				options={SECTION_NAMES.map((value) => ({ value, label: t(`myClass.${value}`) }))}
				chosen={section}
				onChoose={setSection}
			/>
			<Section classGroupId={classGroupId} />
		</Screen>
	)
}
