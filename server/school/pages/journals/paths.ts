import { ROOT } from "../kit"

export const JOURNALS = `${ROOT}/journals`
export const UNFINISHED_OF = `${JOURNALS}/unfinished/:id`
export const UNFINISHED_FILE = `${JOURNALS}/download`
export const LATE = `${JOURNALS}/late`
export const CLASSES = `${JOURNALS}/classes`
export const JOURNAL = `${CLASSES}/:id`
export const JOURNAL_FILE = `${JOURNAL}/download`
export const FINALS = `${JOURNALS}/finals`
export const FINALS_FILE = `${FINALS}/download`
export const CARDS = `${JOURNALS}/cards`
export const CARDS_OF = `${CARDS}/:id`
