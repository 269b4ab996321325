import type { AccountErrorCode } from "./accounts"
import type { CommonErrorCode } from "./common"
import type { LessonErrorCode } from "./lessons"
import type { MessageErrorCode } from "./messages"
import type { TopicErrorCode } from "./topics"
import type { TuitionErrorCode } from "./tuition"

/** Every `code` that the server puts in an error. The app has words for each in each language. */
export type ErrorCode =
	CommonErrorCode | AccountErrorCode | LessonErrorCode | MessageErrorCode | TopicErrorCode | TuitionErrorCode
