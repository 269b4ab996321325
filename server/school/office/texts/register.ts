import { phrases } from "../phrases"

export const say = phrases({
	mayBeHeld: {
		en: "The school already has {others}. If this is someone else, tick the box and add them again.",
		ru: "В школе уже есть: {others}. Если это другой человек, поставьте отметку и добавьте ещё раз.",
		uz: "Maktabda allaqachon bor: {others}. Bu boshqa odam bo‘lsa, belgi qo‘yib, yana qo‘shing.",
	},
	someoneElsesName: {
		en: "{name} does not look like a correction of {old}. Add another person separately, so that grades and messages are not mixed.",
		ru: "«{name}» не похоже на исправление имени «{old}». Другого человека добавьте отдельно, чтобы не смешались оценки и сообщения.",
		uz: "«{name}» «{old}» ismining tuzatilishiga o‘xshamaydi. Baholar va xabarlar aralashmasligi uchun boshqa odamni alohida qo‘shing.",
	},
	alreadyThere: {
		en: "On that day the student is already in {className} and these groups. Choose another class or group.",
		ru: "В этот день ученик уже числится в {className} и в этих группах. Выберите другой класс или группу.",
		uz: "O‘sha kuni o‘quvchi allaqachon {className} sinfida va shu guruhlarda. Boshqa sinf yoki guruhni tanlang.",
	},
	eveOfMove: {
		en: "The student joins {className} on the next day. Set the last day one day earlier or later.",
		ru: "На следующий день ученик переходит в {className}. Укажите последний день на день раньше или позже.",
		uz: "Ertasi kuni o‘quvchi {className} sinfiga o‘tadi. Oxirgi kunni bir kun oldin yoki keyin qilib belgilang.",
	},
	firstDayOutOfPlace: {
		en: "Choose a day of the same school year, later than the student's first day in their previous class or group.",
		ru: "Выберите день того же учебного года, позже первого дня ученика в прежнем классе или группе.",
		uz: "O‘sha o‘quv yilidan, o‘quvchining avvalgi sinf yoki guruhdagi birinchi kunidan keyingi kunni tanlang.",
	},
})
