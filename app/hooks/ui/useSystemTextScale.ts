import { useWindowDimensions } from "react-native"

/** The text size chosen in the phone's own settings. */
export function useSystemTextScale(): number {
	return useWindowDimensions().fontScale
}
