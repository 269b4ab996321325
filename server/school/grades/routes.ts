import { classTotalsSchema, idParamsSchema } from "@school-diary/core"
import type { School } from "../../plumbing/context"
import type { Api } from "../../plumbing/http/api"
import { requireClass } from "../../plumbing/sync/routes"
import { readContextOf } from "../classes/readContext"
import { taughtClassIds } from "../classes/teaching"
import { readClassTotals } from "./classResults"

export function gradeRoutes(api: Api, school: School): void {
	api.get(
		"/classes/:id/totals",
		{
			config: { access: "teacher" },
			schema: {
				summary: "The sum and count of each student's grades in the teacher's subjects",
				params: idParamsSchema,
				response: { 200: classTotalsSchema },
			},
		},
		({ viewer, params }) => {
			const context = readContextOf(school, viewer)
			requireClass(taughtClassIds(context), params.id)
			return readClassTotals(context, params.id)
		},
	)
}
