import type { Locale } from "@school-diary/core"
import { account } from "./areas/account"
import { attendance } from "./areas/attendance"
import { classes } from "./areas/classes"
import { common } from "./areas/common"
import { crashes } from "./areas/crashes"
import { devices } from "./areas/devices"
import { diary } from "./areas/diary"
import { errors } from "./areas/errors"
import { gradebook } from "./areas/gradebook"
import { grades } from "./areas/grades"
import { install } from "./areas/install"
import { log } from "./areas/log"
import { messages } from "./areas/messages"
import { teacherWeek } from "./areas/teacherWeek"
import { topics } from "./areas/topics"
import { news } from "./areas/news"
import { tuition } from "./areas/tuition"
import { unsent } from "./areas/unsent"

export const AREAS = [
	account,
	attendance,
	classes,
	common,
	crashes,
	devices,
	diary,
	errors,
	gradebook,
	grades,
	install,
	log,
	messages,
	teacherWeek,
	topics,
	news,
	tuition,
	unsent,
] as const

type AllOf<Union> = (Union extends unknown ? (each: Union) => void : never) extends (all: infer All) => void
	? All
	: never

function textsIn<Language extends Locale>(language: Language): AllOf<(typeof AREAS)[number][Language]> {
	return Object.assign({}, ...AREAS.map((area) => area[language]))
}

export const en = textsIn("en")
export const ru = textsIn("ru")
export const uz = textsIn("uz")

declare module "i18next" {
	interface CustomTypeOptions {
		resources: { translation: typeof en }
		keySeparator: false
	}
}
