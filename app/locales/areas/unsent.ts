import { inThreeLanguages } from "../area"

export const unsent = inThreeLanguages({
	en: {
		"unsent.title": "Unsent work",
		"unsent.none": "Everything has been sent",
		"unsent.discard": "Discard",
		"unsent.discardEffect": "These changes are only on this phone, and will be lost.",
	},
	ru: {
		"unsent.title": "Ждёт отправки",
		"unsent.none": "Всё отправлено",
		"unsent.discard": "Удалить",
		"unsent.discardEffect": "Эти изменения есть только на этом телефоне и будут потеряны.",
	},
	uz: {
		"unsent.title": "Yuborilmagan",
		"unsent.none": "Hammasi yuborilgan",
		"unsent.discard": "O‘chirish",
		"unsent.discardEffect": "Bu o‘zgarishlar faqat shu telefonda bor va yo‘qoladi.",
	},
})
