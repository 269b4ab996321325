import { ROOT } from "../kit"

export const COVER = `${ROOT}/cover`
export const ARRANGED = `${COVER}/arranged`
export const DAYS_OFF = `${COVER}/days-off`
export const UNDO_DAY_OFF = `${DAYS_OFF}/undo`
