/** Gets a key's name in lower case, or "save" for Ctrl+S, and says whether it used it. */
export type KeyHandler = (key: string, isHeld: boolean) => boolean

export const HAS_KEYBOARD: boolean = false

/** A view's props for hearing the keys pressed within it. A phone reports keys only to a text field. */
export const keyPressProps: (onKey: KeyHandler) => object = () => ({})
