import { useState, type ReactElement } from "react"
import { ClassResults } from "../../components/classes/ClassResults"
import { ClassWeek } from "../../components/classes/ClassWeek"
import { DayAttendance } from "../../components/classes/DayAttendance"
import { Board } from "../../components/messages/Board"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { Button } from "../../components/ui/Button"
import { Sections } from "../../components/ui/Sections"
import { useCanWrite } from "../../hooks/school/account"
import { useClassName } from "../../hooks/school/classes"
import { useHasDraft } from "../../hooks/school/messages"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"
import type { ClassRoute } from "../../types/navigation"

const SECTIONS = {
	attendance: DayAttendance,
	timetable: ClassWeek,
	ranking: ClassResults,
	announcements: ClassBoard,
}
const SECTION_NAMES = Object.keys(SECTIONS) as (keyof typeof SECTIONS)[]

function ClassBoard({ classGroupId }: ClassRoute): ReactElement {
	const { t } = useWords()
	const navigation = useRouter()
	return (
		<>
			<Button
				icon="add"
				label={t(useHasDraft(classGroupId) ? "draft.continue" : "board.new")}
				disabled={!useCanWrite()}
				onPress={() => navigation.navigate("AnnouncementEditor", { classGroupId })}
			/>
			<Board classGroupId={classGroupId} />
		</>
	)
}

export function MyClassScreen({ classGroupId }: ClassRoute): ReactElement {
	const { t } = useWords()
	const [section, setSection] = useState<keyof typeof SECTIONS>("attendance")
	const Section = SECTIONS[section]
	const header = (
		<>
			<DetailHeader title={t("myClass.title")} subtitle={useClassName(classGroupId)} />
			<Sections
				label={t("myClass.title")}
				options={SECTION_NAMES.map((value) => ({ value, label: t(`myClass.${value}`) }))}
				chosen={section}
				onChoose={setSection}
			/>
		</>
	)
	return (
		<Screen header={header} isList={section === "attendance" || section === "ranking"} page={section}>
			<Section classGroupId={classGroupId} />
		</Screen>
	)
}
