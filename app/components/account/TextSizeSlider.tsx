import Slider from "@react-native-community/slider"
import { useRef, type ReactElement } from "react"
import { StyleSheet } from "react-native"
import { TARGET } from "../../helpers/theme"
import { useLargestTextZoom, usePalette, useTextZoom } from "../../hooks/ui/useTheme"
import { useWords } from "../../hooks/ui/useWords"
import { changeSettings, TEXT_PERCENT, useSettings } from "../../stores/settings"
import { AppText, Hint } from "../ui/AppText"
import { Column, Row } from "../ui/Flex"
import { IconButton } from "../ui/IconButton"

const { least, most, step } = TEXT_PERCENT

function setPercent(percent: number): void {
	changeSettings({ textScale: Math.min(most, Math.max(least, percent)) / 100 })
}

export function TextSizeSlider(): ReactElement {
	const { t } = useWords()
	const { brand, edge } = usePalette()
	const percent = Math.round(100 * useSettings((settings) => settings.textScale))
	const zoom = useTextZoom()
	const isAtLargest = zoom === useLargestTextZoom() && zoom > percent / 100
	const isDragged = useRef(false)

	function endDrag(chosen: number): void {
		isDragged.current = false
		setPercent(chosen)
	}

	return (
		<Column>
			<AppText bold>
				{t("settings.textSize")}: {percent}%
			</AppText>
			<Row>
				<IconButton
					icon="remove-circle-outline"
					label={t("settings.smaller")}
					onPress={() => setPercent(percent - step)}
				/>
				<Slider
					aria-label={t("settings.textSize")}
					aria-valuenow={percent}
					// A native control gets its props as they are, and knows no `aria-` ones.
					accessibilityLabel={t("settings.textSize")}
					accessibilityValue={{ text: `${percent}%` }}
					value={percent}
					minimumValue={least}
					maximumValue={most}
					step={step}
					onSlidingStart={() => (isDragged.current = true)}
					// A screen reader changes the value with no drag. During one, text that grew would move the slider.
					onValueChange={(chosen) => isDragged.current || setPercent(chosen)}
					onSlidingComplete={endDrag}
					minimumTrackTintColor={brand}
					maximumTrackTintColor={edge}
					thumbTintColor={brand}
					style={styles.slider}
				/>
				<IconButton
					icon="add-circle-outline"
					label={t("settings.larger")}
					onPress={() => setPercent(percent + step)}
				/>
			</Row>
			{isAtLargest && <Hint>{t("settings.textAtLargest")}</Hint>}
		</Column>
	)
}

const styles = StyleSheet.create({
	slider: { flex: 1, height: TARGET },
})
