import {
	comesBefore,
	HOMEWORK_LIMIT,
	LOG_TEXTS,
	sameCourse,
	TOPIC_LIMIT,
	type Lesson,
} from "@school-diary/core"
import type { ReactElement } from "react"
import { useKeptLessons } from "../../hooks/school/diary"
import type { LogEditor } from "../../hooks/school/logEditor"
import { useShownLog } from "../../hooks/school/logs"
import { useWords } from "../../hooks/ui/useWords"
import { TopicOffer } from "../topics/TopicOffer"
import { Card } from "../ui/Card"
import { Field } from "../ui/Field"
import { DisplacedPlans } from "./DisplacedPlans"
import { LastLesson } from "./LastLesson"

const LIMITS = { topic: TOPIC_LIMIT, homework: HOMEWORK_LIMIT }

function precedes(earlier: Lesson, lesson: Lesson): boolean {
	return (
		sameCourse(earlier, lesson) &&
		comesBefore(earlier, lesson) &&
		!earlier.cancelled &&
		(earlier.topic ?? earlier.homework) !== null
	)
}

/** The topic and homework, under those of the last lesson with this class. */
export function LogTexts({ editor }: { editor: LogEditor }): ReactElement {
	const { lesson, isEditable, isMissing } = editor
	// The day holds both texts too.
	const known = isMissing ? lesson : undefined
	const texts = useShownLog(lesson.id, (log) => ({
		topic: log.topic ?? known?.topic,
		homework: log.homework ?? known?.homework,
	}))
	const { t } = useWords()
	const lessons = useKeptLessons()
	const previous = lessons.findLast((earlier) => precedes(earlier, lesson))
	return (
		<Card isTight>
			{previous && <LastLesson lesson={previous} />}
			{isEditable && <TopicOffer lesson={lesson} />}
			{LOG_TEXTS.map((field) => (
				<Field
					key={field}
					label={t(`lesson.${field}`)}
					labelOnEdge
					multiline
					readOnly={!isEditable}
					maxLength={LIMITS[field]}
					value={texts[field] ?? ""}
					onChangeText={(text) => editor.changeText(field, text)}
				/>
			))}
			{isEditable && <DisplacedPlans editor={editor} />}
		</Card>
	)
}
