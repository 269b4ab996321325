import { inThreeLanguages } from "../area"

export const news = inThreeLanguages({
	en: {
		"whatsNew.title": "What's new",
		"whatsNew.new": "New on this phone",
		"whatsNew.earlier": "Already shown",
		"whatsNew.none": "Nothing new",
		"whatsNew.help": "New grades, absences, lateness and teachers' comments will appear here.",
		"whatsNew.count": "New in the diary: {{total}}",
		"whatsNew.unread": "Unread messages: {{total}}",
		"whatsNew.others": "New for your other children: {{total}}",
		"whatsNew.withdrawn": "Removed by the teacher",
	},
	ru: {
		"whatsNew.title": "Что нового",
		"whatsNew.new": "Новое на этом телефоне",
		"whatsNew.earlier": "Уже просмотрено",
		"whatsNew.none": "Ничего нового",
		"whatsNew.help": "Здесь появятся новые оценки, пропуски, опоздания и комментарии учителей.",
		"whatsNew.count": "Новое в дневнике: {{total}}",
		"whatsNew.unread": "Новые сообщения: {{total}}",
		"whatsNew.others": "Новое у других детей: {{total}}",
		"whatsNew.withdrawn": "Учитель убрал запись",
	},
	uz: {
		"whatsNew.title": "Yangiliklar",
		"whatsNew.new": "Bu telefonda yangi",
		"whatsNew.earlier": "Avval ko‘rilgan",
		"whatsNew.none": "Yangilik yo‘q",
		"whatsNew.help":
			"Yangi baholar, qoldirilgan darslar, kechikishlar va o‘qituvchi izohlari shu yerda chiqadi.",
		"whatsNew.count": "Kundalikda yangi: {{total}}",
		"whatsNew.unread": "O‘qilmagan xabarlar: {{total}}",
		"whatsNew.others": "Boshqa farzandlarda yangi: {{total}}",
		"whatsNew.withdrawn": "O‘qituvchi yozuvni olib tashladi",
	},
})
