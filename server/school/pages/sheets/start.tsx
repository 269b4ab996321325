import type { VNode } from "preact"
import { z } from "zod"
import { MB } from "../../office/sheets/limits"
import { sheetNames } from "../../office/texts/headings"
import { isEmptySchool, unloadedSheets } from "../../office/unloaded"
import {
	Card,
	Columns,
	defineForm,
	definePage,
	FileField,
	Form,
	Hint,
	importFiles,
	LinkButton,
	Notice,
	pageNumber,
	Row,
	SHEET_FILES,
	SHEET_TYPES,
	useVisit,
	type Attention,
	type Visit,
} from "../kit"
import { SCHOOL_WORKBOOK, SHEETS, TEMPLATE, UPLOAD } from "./paths"
import { WaitingSlips } from "./slips"
import { say } from "./texts"

export function stillToLoad({ school }: Visit): Attention[] {
	const unloaded = unloadedSheets(school.db)
	if (unloaded.length === 0) return []
	const text = isEmptySchool(unloaded)
		? say.startHere()
		: say.stillToLoad({ sheets: unloaded.map((sheet) => sheetNames[sheet]()) })
	return [{ text, url: SHEETS, tone: "caution" }]
}

function UploadForm(): VNode {
	const hint = say.fileLimits({ count: SHEET_FILES.count, megabytes: SHEET_FILES.bytes / MB })
	return (
		<Form action={UPLOAD} submit={say.check()} hasFiles>
			<FileField name="files" label={say.filesLabel()} hint={hint} accept={SHEET_TYPES} multiple required />
		</Form>
	)
}

function FirstSteps(): VNode {
	return (
		<>
			<p>{useVisit().t(say.welcome())}</p>
			<Card title={say.stepFill()}>
				<Hint text={say.howToFill()} />
				<LinkButton to={TEMPLATE} label={say.downloadTemplate()} />
			</Card>
			<Card title={say.stepUpload()}>
				<Hint text={say.howToUpload()} />
				<UploadForm />
			</Card>
			<Card title={say.stepPrint()}>
				<Hint text={say.slipsWillCome()} />
			</Card>
		</>
	)
}

function LoadedSchool({ page }: { page: number }): VNode {
	const visit = useVisit()
	return (
		<>
			{stillToLoad(visit).map(({ text, tone }) => (
				<Notice tone={tone}>{visit.t(text)}</Notice>
			))}
			<Columns>
				<Card title={say.download()}>
					<Hint text={say.howToEdit()} />
					<Row>
						<LinkButton to={SCHOOL_WORKBOOK} label={say.downloadSchool()} />
						<LinkButton to={TEMPLATE} label={say.downloadTemplate()} />
					</Row>
				</Card>
				<Card title={say.upload()}>
					<Hint text={say.howToUpload()} />
					<UploadForm />
				</Card>
			</Columns>
			<WaitingSlips page={page} />
		</>
	)
}

const startPage = definePage({
	path: SHEETS,
	input: z.object({ page: pageNumber }),
	answer: ({ school }, { page }) => ({
		title: say.title(),
		body: isEmptySchool(unloadedSheets(school.db)) ? <FirstSteps /> : <LoadedSchool page={page} />,
	}),
})

const uploadForm = defineForm({
	path: UPLOAD,
	files: SHEET_FILES,
	act: (visit, _input, files) => importFiles(visit, files),
})

export const startRoutes = [startPage, uploadForm]
