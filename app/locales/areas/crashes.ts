import { inThreeLanguages } from "../area"

export const crashes = inThreeLanguages({
	en: {
		"crash.title": "Something went wrong",
		"crash.help": "This screen could not be shown. Your unsent work is safe.",
		"errorLog.title": "Error log",
		"errorLog.none": "No errors",
		"errorLog.help":
			"The app sends this nowhere. It may hold names or typed text, so pass it only to the school.",
		"errorLog.details": "Details",
		"errorLog.share": "Share",
		"errorLog.copy": "Copy",
		"errorLog.copied": "Copied",
		"errorLog.clear": "Clear",
		"errorLog.clearEffect": "Only this list of errors will be erased.",
	},
	ru: {
		"crash.title": "Что-то пошло не так",
		"crash.help": "Не удалось показать этот экран. Всё неотправленное сохранено.",
		"errorLog.title": "Список ошибок",
		"errorLog.none": "Ошибок нет",
		"errorLog.help":
			"Приложение никуда не отправляет этот список. В нём могут быть имена и введённый текст, поэтому передавайте его только школе.",
		"errorLog.details": "Подробнее",
		"errorLog.share": "Поделиться",
		"errorLog.copy": "Скопировать",
		"errorLog.copied": "Скопировано",
		"errorLog.clear": "Очистить",
		"errorLog.clearEffect": "Будет удалён только этот список ошибок.",
	},
	uz: {
		"crash.title": "Xatolik yuz berdi",
		"crash.help": "Bu ekranni ko‘rsatib bo‘lmadi. Yuborilmagan ishlaringiz saqlangan.",
		"errorLog.title": "Xatolar ro‘yxati",
		"errorLog.none": "Xatolar yo‘q",
		"errorLog.help":
			"Ilova bu ro‘yxatni hech qayerga yubormaydi. Unda ismlar va yozilgan matn bo‘lishi mumkin, shuning uchun uni faqat maktabga bering.",
		"errorLog.details": "Batafsil",
		"errorLog.share": "Ulashish",
		"errorLog.copy": "Nusxa olish",
		"errorLog.copied": "Nusxa olindi",
		"errorLog.clear": "Tozalash",
		"errorLog.clearEffect": "Faqat shu xatolar ro‘yxati o‘chiriladi.",
	},
})
