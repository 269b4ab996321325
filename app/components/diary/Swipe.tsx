import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { Gesture, GestureDetector, type PanGesture } from "react-native-gesture-handler"
import { SPACE } from "../../helpers/theme"

interface SwipeProps {
	/** 1 for a swipe to the left, which goes forward, and -1 for the other way. */
	onSwipe: (direction: number) => void
	children: ReactNode
}

const INTENT = 20
const DISTANCE = 50

function sidewaysPan(onSwipe: SwipeProps["onSwipe"]): PanGesture {
	return Gesture.Pan()
		.runOnJS(true)
		.activeOffsetX([-INTENT, INTENT])
		.failOffsetY([-INTENT, INTENT])
		.onEnd(({ translationX }, isFinished) => {
			if (isFinished && Math.abs(translationX) >= DISTANCE) onSwipe(-Math.sign(translationX))
		})
}

export function Swipe({ onSwipe, children }: SwipeProps): ReactElement {
	return (
		<GestureDetector gesture={sidewaysPan(onSwipe)} touchAction="pan-y">
			<View collapsable={false} style={styles.area}>
				{children}
			</View>
		</GestureDetector>
	)
}

const styles = StyleSheet.create({
	area: { gap: SPACE.snug },
})
