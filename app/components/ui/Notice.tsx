import type { ReactElement, ReactNode } from "react"
import { StyleSheet } from "react-native"
import { wordFailure } from "../../helpers/failures"
import { RADIUS, SPACE, TONES, type Tone } from "../../helpers/theme"
import { useGrounds } from "../../hooks/ui/useTheme"
import { useWords } from "../../hooks/ui/useWords"
import { Announced } from "./Announced"
import { AppText } from "./AppText"

interface NoticeProps {
	tone: Tone
	text: string
	children?: ReactNode
}

export function Notice({ tone, text, children }: NoticeProps): ReactElement {
	const { ink, wash } = TONES[tone]
	return (
		<Announced gap="tight" role="alert" text={text} style={[styles.notice, useGrounds()[wash]]}>
			<AppText size="small" bold color={ink}>
				{text}
			</AppText>
			{children}
		</Announced>
	)
}

export function FailureNotice({
	failure,
}: {
	failure: { code: string; body?: unknown } | undefined
}): ReactElement | null {
	const { t } = useWords()
	return failure ? <Notice tone="alert" text={wordFailure(failure.code, t, failure.body)} /> : null
}

const styles = StyleSheet.create({
	notice: { padding: SPACE.snug, borderRadius: RADIUS.chip },
})
