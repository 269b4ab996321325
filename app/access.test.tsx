import { freshPhone } from "./testing/phone"
import { act, launch, quit, screen, shows, tap, type, unlock } from "./testing/screens"

beforeEach(() => freshPhone())
afterEach(quit)

const spoken = () =>
	require("react-native").AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(
		([text]) => text,
	)
const nativeControl = (type) => screen().UNSAFE_root.find((node) => node.type === type).props

async function openSettings() {
	await launch()
	await unlock()
	await tap("More", "Settings")
}

test("VoiceOver is told of a wrong passcode, and of nothing under the lock", async () => {
	await launch()
	expect(screen().getAllByText(/^Offline/, { includeHiddenElements: true })).not.toEqual([])
	await type("Enter your passcode", "0000")
	expect(spoken()).toEqual([expect.stringMatching(/4 tries/)])
})

test("the switch and the slider are named in the props that a phone reads", async () => {
	await openSettings()
	expect(nativeControl("RCTSwitch").accessibilityLabel).toMatch(/fingerprint/i)
	expect(nativeControl("RNCSlider")).toMatchObject({
		accessibilityLabel: "Text size",
		accessibilityValue: { text: "110%" },
	})
})

test("a screen reader's step on the slider applies at once, and a drag only as it ends", async () => {
	await openSettings()
	const send = (event, value) =>
		act(async () => nativeControl("RNCSlider")[`onRNCSlider${event}`]({ nativeEvent: { value } }))
	await send("ValueChange", 120)
	await send("SlidingStart", 120)
	await send("ValueChange", 90)
	expect(shows("Text size: 120%")).toBe(true)
	await send("SlidingComplete", 90)
	expect(shows("Text size: 90%")).toBe(true)
})

test.each([
	[0.5, 0.9],
	[1.2, 1.32],
	[3, 1.5],
])("with the app's text at 1.1 and the phone's at %d, text is drawn at %d", async (fontScale, zoom) => {
	const { Dimensions, StyleSheet } = require("react-native")
	Dimensions.set({ window: { ...Dimensions.get("window"), fontScale } })
	await openSettings()
	const { props } = screen().getByText("Text size: 110%")
	expect(props.allowFontScaling).toBe(false)
	expect(StyleSheet.flatten(props.style).fontSize).toBeCloseTo(16 * zoom)
	expect(shows(/as large as the diary goes/)).toBe(zoom === 1.5)
})
