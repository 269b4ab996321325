import type { Section } from "../kit"
import { addRoutes } from "./add"
import { changeForms } from "./changes"
import { listPage } from "./list"
import { PEOPLE } from "./paths"
import { personPage } from "./person"
import { say } from "./texts"

export const peopleSection: Section = {
	title: say.title(),
	path: PEOPLE,
	routes: [listPage, personPage, ...addRoutes, ...changeForms],
}
