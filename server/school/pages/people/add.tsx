import type { ComponentChildren, VNode } from "preact"
import type { ImportOutcome } from "../../office/apart/importJob"
import type { Phrase } from "../../office/phrases"
import { openClassNames } from "../../office/register/classes"
import { rowsToAdmit, rowsToHire } from "../../office/register/rows"
import { userNamed } from "../../users/users"
import {
	Card,
	Checkbox,
	defineForm,
	definePage,
	Form,
	fullDate,
	Hint,
	importRows,
	ticked,
	useVisit,
	type View,
	type Visit,
} from "../kit"
import { NameFields, nameInput, PlaceFields, placeInput } from "./fields"
import { NEW_STUDENT, NEW_TEACHER, PEOPLE, urlFor } from "./paths"
import { say } from "./texts"

/** Asked only once a like name has been found. */
function NamesakeBox(): VNode | null {
	const { kept } = useVisit()
	const isAsked = kept?.fields.isSomeoneElse ?? kept?.errors.some(({ field }) => field === "isSomeoneElse")
	return isAsked ? <Checkbox name="isSomeoneElse" label={say.isSomeoneElse()} /> : null
}

function NewcomerForm({ action, children }: { action: string; children: ComponentChildren }): VNode {
	return (
		<Form action={action} submit={say.add()}>
			<NameFields />
			<NamesakeBox />
			{children}
		</Form>
	)
}

function viewOf(title: Phrase, content: VNode): View {
	return { title, back: { title: say.title(), url: PEOPLE }, body: <Card>{content}</Card> }
}

function pageOfNewcomer({ school }: Visit, { usernames: [username] }: ImportOutcome): string {
	const person = username && userNamed(school.db, username)
	return person ? urlFor(person) : PEOPLE
}

const studentPage = definePage({
	path: NEW_STUDENT,
	answer: (visit) =>
		viewOf(
			say.addStudent(),
			openClassNames(visit.school.db, visit.today).length === 0 ? (
				<Hint text={say.noClasses()} />
			) : (
				<NewcomerForm action={NEW_STUDENT}>
					<PlaceFields from={visit.today} />
					<Hint text={say.slipFollows()} />
				</NewcomerForm>
			),
		),
})

const teacherPage = definePage({
	path: NEW_TEACHER,
	answer: () =>
		viewOf(
			say.addTeacher(),
			<NewcomerForm action={NEW_TEACHER}>
				<Hint text={say.slipFollows()} />
				<Hint text={say.lessonsComeLater()} />
			</NewcomerForm>,
		),
})

const newcomerInput = nameInput.extend({ isSomeoneElse: ticked })

const studentForm = defineForm({
	path: NEW_STUDENT,
	input: newcomerInput.extend(placeInput.shape),
	act: (visit, student) =>
		importRows(visit, rowsToAdmit(visit.school, student), {
			notice: say.admitted({ name: student.name, className: student.class, date: fullDate(student.from) }),
			to: (outcome) => pageOfNewcomer(visit, outcome),
		}),
})

const teacherForm = defineForm({
	path: NEW_TEACHER,
	input: newcomerInput,
	act: (visit, teacher) =>
		importRows(visit, rowsToHire(visit.school, teacher), {
			notice: say.hired({ name: teacher.name }),
			to: (outcome) => pageOfNewcomer(visit, outcome),
		}),
})

export const addRoutes = [studentPage, teacherPage, studentForm, teacherForm]
