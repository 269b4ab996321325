import type { Locale } from "@school-diary/core"
import { defineJob } from "../../office/apart/jobs"
import { schoolWorkbook } from "../../office/workbooks/schoolWorkbook"
import { templateWorkbook } from "../../office/workbooks/template"
import { definePage } from "../kit"
import { SCHOOL_WORKBOOK, TEMPLATE } from "./paths"
import { say } from "./texts"

const templateJob = defineJob({
	name: "template",
	work: (_school, language: Locale) => templateWorkbook(language),
})
const schoolJob = defineJob({ name: "school workbook", work: schoolWorkbook })

const template = definePage({
	path: TEMPLATE,
	answer: async ({ t, tools, language }) => ({
		fileName: `${t(say.templateFile())}.xlsx`,
		bytes: await tools.runApart(templateJob, language),
	}),
})

const school = definePage({
	path: SCHOOL_WORKBOOK,
	async answer({ t, tools, language, today }) {
		const { bytes, notes } = await tools.runApart(schoolJob, language)
		const name = notes.length > 0 ? say.shortenedSchoolFile : say.schoolFile
		return { fileName: `${t(name({ date: today }))}.xlsx`, bytes }
	},
})

export const downloadRoutes = [template, school]
