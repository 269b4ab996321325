import { nameplateSchema } from "@school-diary/core"
import type { School } from "../../plumbing/context"
import type { Api } from "../../plumbing/http/api"
import { readNameplate } from "./nameplate"

export function nameplateRoutes(api: Api, school: School): void {
	api.get(
		"/school",
		{
			config: { access: "public" },
			schema: { summary: "The school's name and public address", response: { 200: nameplateSchema } },
		},
		() => readNameplate(school.db),
	)
}
