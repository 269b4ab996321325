import { restart } from "./phone"

// Drives the app as its user would. Each launch loads the modules afresh, the testing library among them.
const library = () => require("@testing-library/react-native/pure")

/** Class names hold an unseen character, which keeps them on one line. */
const AS_SEEN = { normalizer: (text) => library().getDefaultNormalizer()(text).replaceAll("\u2060", "") }

export const screen = () => library().screen
export const act = (work) => library().act(work)
export const wait = (ms = 100) => act(() => jest.advanceTimersByTimeAsync(ms))
export const shows = (text) => screen().queryAllByText(text, AS_SEEN).length > 0
/** Those of the texts that are not on screen. */
export const missing = (...texts) => texts.filter((text) => !shows(text))
export const typedIn = (label) => screen().getByLabelText(label).props.value

export async function launch() {
	library().render(require("react").createElement(require("../App").App))
	await wait()
}

/** Ends the app. What the phone stores stays for the next launch. */
export function quit() {
	library().cleanup()
	restart()
}

export const unlock = () => type("Enter your passcode", "2580")

export async function type(label, text) {
	library().fireEvent.changeText(screen().getByLabelText(label), text)
	await wait()
}

/** Presses, in turn, the first thing with each label or text. */
export async function tap(...names) {
	for (const name of names)
		await press(screen().queryAllByLabelText(name)[0] ?? screen().getAllByText(name, AS_SEEN)[0])
}

/** Presses the button that stands nearest to a text. */
export async function tapBeside(text, name) {
	let around = screen().getAllByText(text, AS_SEEN)[0]
	while (library().within(around).queryAllByText(name, AS_SEEN).length === 0) around = around.parent
	await press(library().within(around).getAllByText(name, AS_SEEN)[0])
}

async function press(element) {
	library().fireEvent.press(element)
	await wait()
}

/** The keys that are on in a student's row of the lesson log. */
export function marksOf(student) {
	const row = library().within(screen().getByLabelText(student))
	return row.queryAllByRole("checkbox", { checked: true }).map(({ props }) => props.accessibilityLabel)
}
