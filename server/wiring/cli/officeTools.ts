import type { OfficeTools } from "../../school/pages/kit/tools"
import { importApart } from "./importApart"

/** `command` is the built command line, which is this very program unless a test says otherwise. */
export function officeTools(data: string, command?: string): OfficeTools {
	return { data, importApart: (upload, options) => importApart(upload, { ...options, data }, command) }
}
