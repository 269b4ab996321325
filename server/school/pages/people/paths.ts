import { ROOT, urlOf } from "../kit"

export const PEOPLE = `${ROOT}/people`
export const NEW_STUDENT = `${PEOPLE}/new-student`
export const NEW_TEACHER = `${PEOPLE}/new-teacher`
export const PERSON = `${PEOPLE}/person/:id`
export const DETAILS = `${PERSON}/details`
export const USERNAME = `${PERSON}/username`
export const MOVE = `${PERSON}/move`
export const UNDO_MOVE = `${PERSON}/undo-move`
export const FIRST_DAY = `${PERSON}/first-day`
export const END = `${PERSON}/end`
export const UNDO_END = `${PERSON}/undo-end`
export const RESET = `${PERSON}/reset`

export function urlFor({ id }: { id: string }, path: string = PERSON): string {
	return urlOf(path, { id })
}
