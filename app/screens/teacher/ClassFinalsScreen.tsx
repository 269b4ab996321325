import type { ReactElement } from "react"
import { ClassResults } from "../../components/classes/ClassResults"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { useClassName } from "../../hooks/school/classes"
import { useWords } from "../../hooks/ui/useWords"
import type { ClassRoute } from "../../types/navigation"

export function ClassFinalsScreen({ classGroupId }: ClassRoute): ReactElement {
	const { t } = useWords()
	return (
		<Screen
			isList
			header={<DetailHeader title={t("classes.finals")} subtitle={useClassName(classGroupId)} />}
		>
			<ClassResults classGroupId={classGroupId} />
		</Screen>
	)
}
