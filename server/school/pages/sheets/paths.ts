import { ROOT } from "../kit"

export const SHEETS = `${ROOT}/sheets`
export const UPLOAD = `${SHEETS}/upload`
export const TEMPLATE = `${SHEETS}/template`
export const SCHOOL_WORKBOOK = `${SHEETS}/school`
