import { inThreeLanguages } from "../area"

export const unsent = inThreeLanguages({
	en: {
		"unsent.title": "Unsent work",
		"unsent.none": "Everything has been sent",
		"unsent.goesByItself": "It is saved on this phone, and will be sent by itself.",
		"unsent.marked": "Students marked: {{number}}",
		"unsent.loses": "Discard would lose: {{what}}",
		"unsent.discard": "Discard",
		"unsent.discardEffect": "These changes are only on this phone, and will be lost.",
		"unsent.discardMayHaveArrived":
			"This may already have reached the school. Discarding stops this phone from sending it, but does not take back what has arrived.",
		"unsent.move": "Move to another lesson",
		"unsent.moveHelp": "The marks open in that lesson’s log, for you to check and save.",
		"unsent.moveNone": "You have no other lesson with this class that takes marks now.",
	},
	ru: {
		"unsent.title": "Ждёт отправки",
		"unsent.none": "Всё отправлено",
		"unsent.goesByItself": "Сохранено на этом телефоне и отправится автоматически.",
		"unsent.marked": "Отмечено учеников: {{number}}",
		"unsent.loses": "При удалении пропадёт: {{what}}",
		"unsent.discard": "Удалить",
		"unsent.discardEffect": "Эти изменения есть только на этом телефоне и будут потеряны.",
		"unsent.discardMayHaveArrived":
			"Возможно, это уже дошло до школы. Телефон перестанет отправлять, но то, что уже дошло, останется.",
		"unsent.move": "Перенести в другой урок",
		"unsent.moveHelp": "Отметки откроются в журнале этого урока: проверьте и сохраните их.",
		"unsent.moveNone": "У вас нет другого урока в этом классе, где сейчас можно ставить отметки.",
	},
	uz: {
		"unsent.title": "Yuborilmagan",
		"unsent.none": "Hammasi yuborilgan",
		"unsent.goesByItself": "Shu telefonda saqlangan va avtomatik yuboriladi.",
		"unsent.marked": "Belgilangan o‘quvchilar: {{number}}",
		"unsent.loses": "O‘chirilsa, yo‘qoladi: {{what}}",
		"unsent.discard": "O‘chirish",
		"unsent.discardEffect": "Bu o‘zgarishlar faqat shu telefonda bor va yo‘qoladi.",
		"unsent.discardMayHaveArrived":
			"Bu maktabga yetib borgan bo‘lishi mumkin. Telefon uni boshqa yubormaydi, ammo yetib borgani saqlanib qoladi.",
		"unsent.move": "Boshqa darsga ko‘chirish",
		"unsent.moveHelp": "Belgilar o‘sha dars jurnalida ochiladi: tekshirib, saqlang.",
		"unsent.moveNone": "Bu sinfda hozir belgi qo‘yish mumkin bo‘lgan boshqa darsingiz yo‘q.",
	},
})
