import type { Assignment } from "@school-diary/core"
import type { ReactElement } from "react"
import { useDoneTick } from "../../hooks/school/diary"
import { AppText } from "../ui/AppText"
import { Icon } from "../ui/Icon"
import { ListRow } from "../ui/ListRow"
import { Tappable } from "../ui/Tappable"

export function HomeworkRow({ assignment }: { assignment: Assignment }): ReactElement {
	const [isDone, toggle] = useDoneTick(assignment)
	return (
		<Tappable role="checkbox" aria-checked={isDone} onPress={toggle}>
			<ListRow
				title={assignment.set.subjectName}
				start={
					<Icon
						name={isDone ? "checkmark-circle" : "ellipse-outline"}
						size={28}
						color={isDone ? "goodInk" : "edge"}
					/>
				}
			>
				<AppText color={isDone ? "inkSoft" : "ink"}>{assignment.text}</AppText>
			</ListRow>
		</Tappable>
	)
}
