import type { Lesson } from "@school-diary/core"
import { useState, type ReactElement } from "react"
import { dotted } from "../../helpers/format"
import { useMoveMarks } from "../../hooks/school/logEditor"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"
import { Hint } from "../ui/AppText"
import { Button } from "../ui/Button"
import { Dialog } from "../ui/Dialog"
import { FailureNotice } from "../ui/Notice"

/** Takes marks that their lesson refused into another lesson of the class. */
export function MoveMarks({ from }: { from: Lesson }): ReactElement {
	const { t, format } = useWords()
	const navigation = useRouter()
	const [isChoosing, setChoosing] = useState(false)
	const { targets, move } = useMoveMarks(from, ({ id, date }) => navigation.setParams({ lessonId: id, date }))
	return (
		<>
			<Button label={t("unsent.move")} onPress={() => setChoosing(true)} />
			{isChoosing && (
				<Dialog title={t("unsent.move")} onClose={() => setChoosing(false)}>
					<Hint centered>{t(targets.length > 0 ? "unsent.moveHelp" : "unsent.moveNone")}</Hint>
					<FailureNotice failure={move.failure} />
					{targets.map((lesson) => (
						<Button
							key={lesson.id}
							look="soft"
							label={dotted(
								format.dayAndMonth(lesson.date),
								t("lesson.period", { period: lesson.period }),
								lesson.subjectName,
							)}
							onPress={() => move.run(lesson)}
						/>
					))}
				</Dialog>
			)}
		</>
	)
}
