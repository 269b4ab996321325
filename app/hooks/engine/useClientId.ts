import { useRef } from "react"
import { newId } from "../../services/phone/ports"

/** Gives a request its `clientId`: the same one when it is sent again, and a new one once it is changed. */
export function useClientId(): <Body extends object>(body: Body) => Body & { clientId: string } {
	const last = useRef({ content: "", clientId: "" })
	return (body) => {
		const content = JSON.stringify(body)
		if (last.current.content !== content) last.current = { content, clientId: newId() }
		return { ...body, clientId: last.current.clientId }
	}
}
