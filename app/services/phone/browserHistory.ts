// On a phone, React Navigation and Modal answer Back themselves.
import type { BackLayer } from "../../types/navigation"

export const addBackLayer: (layer: BackLayer) => () => void = () => () => undefined

export function matchHistory(): void {}
