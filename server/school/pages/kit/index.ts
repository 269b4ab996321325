export * from "../../office/figures"
export * from "./define"
export * from "./forms"
export {
	importFiles,
	importRows,
	inSection,
	SHEET_FILES,
	SHEET_TYPES,
	SLIPS_PAGE,
	type FormRows,
} from "./importing"
export * from "./input"
export * from "./parts"
export * from "./urls"
export * from "./visit"
