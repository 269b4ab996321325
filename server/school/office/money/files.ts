import type { Locale } from "@school-diary/core"
import { defineJob } from "../apart/jobs"
import { paymentsGrid } from "../exports"
import { cellsOf, toWorkbook } from "../spreadsheet"
import { debtsGrid } from "./debts"

export const debtsFile = defineJob({
	name: "debts",
	work: (school, { language, ofClass }: { language: Locale; ofClass?: string }) =>
		toWorkbook([["debts", cellsOf(debtsGrid(school, ofClass), language)]], language),
})

export const paymentsFile = defineJob({
	name: "payments",
	work: (school, { language }: { language: Locale }) =>
		toWorkbook([["payments", cellsOf(paymentsGrid(school), language)]], language),
})
