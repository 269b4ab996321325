import type { TaughtClass } from "@school-diary/core"
import { useState } from "react"
import { useClasses } from "../../hooks/school/classes"
import { useWords } from "../../hooks/ui/useWords"
import type { ChoicesProps } from "../ui/Choices"

/** A choice among the teacher's own classes, which starts on the first. */
export function useClassChoice(isOffered: (taught: TaughtClass) => boolean = () => true): {
	taught: TaughtClass | undefined
	choices: ChoicesProps<string>
} {
	const { t, format } = useWords()
	const [chosenId, onChoose] = useState<string>()
	const classes = format.sorted(useClasses().data?.classes.filter(isOffered) ?? [], ({ name }) => name)
	const taught = classes.find(({ id }) => id === chosenId) ?? classes[0]
	const options = classes.map(({ id, name }) => ({ value: id, label: name }))
	return {
		taught,
		choices: { label: t("field.class"), showLabel: true, options, chosen: taught?.id, onChoose },
	}
}
