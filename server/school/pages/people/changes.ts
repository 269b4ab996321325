import { z } from "zod"
import { hasLeft } from "../../accounts/sessions"
import { resetPassword } from "../../office/accounts"
import { recording } from "../../office/clerks/record"
import { BadValue } from "../../office/problems"
import { lastStay, placeName } from "../../office/register/people"
import {
	rowsToCorrect,
	rowsToEnd,
	rowsToMove,
	rowsToRedate,
	rowsToUndoMove,
} from "../../office/register/rows"
import * as cell from "../../office/sheets/cells"
import { parseDate } from "../../office/sheets/dates"
import { keepSlips } from "../../office/slips/batches"
import { findUser, fullTitle, type UserRow } from "../../users/users"
import {
	asCell,
	because,
	defineForm,
	fullDate,
	importRows,
	ticked,
	type FormRoute,
	type Outcome,
	type Visit,
} from "../kit"
import { nameInput, placeInput } from "./fields"
import { DETAILS, END, FIRST_DAY, MOVE, RESET, UNDO_END, UNDO_MOVE, USERNAME } from "./paths"
import { say } from "./texts"

function formOfPerson<Input>(
	path: string,
	input: z.ZodType<Input>,
	act: (visit: Visit, user: UserRow, input: Input) => Promise<Outcome>,
): FormRoute {
	return defineForm({
		path,
		input: z.object({ id: z.string() }).and(input),
		act: (visit, given) => act(visit, findUser(visit.school.db, given.id), given),
	})
}

const fromInput = placeInput.pick({ from: true })

export const changeForms: FormRoute[] = [
	formOfPerson(DETAILS, nameInput, (visit, user, details) =>
		importRows(visit, rowsToCorrect(visit.school.db, user, details), {
			notice: say.corrected({ person: fullTitle(user), name: details.name, language: say[details.locale]() }),
		}),
	),
	formOfPerson(USERNAME, z.object({ username: asCell(cell.username) }), (visit, user, { username }) =>
		importRows(
			visit,
			{ renames: [{ kind: "username", old: user.username, new: username }] },
			{ notice: say.usernameChanged({ person: fullTitle(user), username }), fields: { new: "username" } },
		),
	),
	formOfPerson(MOVE, placeInput, (visit, user, place) =>
		importRows(visit, rowsToMove(visit.school.db, user, place), {
			notice: say.moved({
				person: fullTitle(user),
				place: placeName({ className: place.class, groups: place.groups }),
				date: fullDate(place.from),
			}),
		}),
	),
	formOfPerson(UNDO_MOVE, fromInput, (visit, user, { from }) =>
		importRows(visit, rowsToUndoMove(visit.school.db, user, from), {
			notice: say.moveUndone({ person: fullTitle(user), date: fullDate(from) }),
		}),
	),
	formOfPerson(FIRST_DAY, fromInput, (visit, user, { from }) =>
		importRows(visit, rowsToRedate(visit.school.db, user, from), {
			notice: say.moved({
				person: fullTitle(user),
				place: placeName(lastStay(visit.school.db, user)),
				date: fullDate(from),
			}),
			fields: { until: "from" },
		}),
	),
	formOfPerson(END, z.object({ until: asCell(parseDate) }), (visit, user, { until }) =>
		importRows(visit, rowsToEnd(visit.school.db, user, until), {
			notice: say.ended({ person: fullTitle(user), date: fullDate(until) }),
			// A day that has passed signs the devices out at once, which cannot be taken back.
			preview: until < visit.today && say.afterLastDay(),
		}),
	),
	formOfPerson(UNDO_END, z.object(), (visit, user) =>
		importRows(visit, rowsToEnd(visit.school.db, user, null), {
			notice: say.endUndone({ person: fullTitle(user) }),
		}),
	),
	formOfPerson(
		RESET,
		z.object({ agreed: ticked.refine(Boolean, because(say.tickFirst())) }),
		async ({ school, tools, clerk }, user) => {
			if (hasLeft(user, school.clock())) throw new BadValue(say.accountClosed())
			const notice = say.wasReset({ person: fullTitle(user) })
			keepSlips(school, tools.data, [await resetPassword(recording(school, clerk, notice), user.username)])
			return { notice, record: null }
		},
	),
]
