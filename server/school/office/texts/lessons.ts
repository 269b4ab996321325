import { phrases } from "../phrases"

export const say = phrases({
	lesson: {
		en: "Period {period} of {className} on {date}",
		ru: "{period}-й урок {className} за {date}",
		uz: "{className}, {date}, {period}-dars",
	},
	yes: { en: "yes", ru: "да", uz: "ha" },
	noSuchLesson: {
		en: "{className} has no lesson in period {period} on {date}.",
		ru: "У {className} нет {period}-го урока {date}.",
		uz: "{className} sinfida {date} kuni {period}-dars yo‘q.",
	},
	nameTheGroup: {
		en: "The class is split in this period. Name the group: {groups} or {last}.",
		ru: "На этом уроке класс делится. Укажите группу: {groups} или {last}.",
		uz: "Bu darsda sinf guruhlarga bo‘linadi. Guruhni yozing: {groups} yoki {last}.",
	},
	alreadyTaught: {
		en: "{lesson} is already logged, so it stays, as {subject}.",
		ru: "{lesson} уже записан в журнал, поэтому остаётся: {subject}.",
		uz: "{lesson} jurnalga yozilgan, shuning uchun {subject} bo‘lib qoladi.",
	},
	strandedCover: {
		en: "{lesson} is no longer on the timetable, so its substitution ({subject}, {teacher}) is stranded.",
		ru: "{lesson} снят с расписания, поэтому замена ({subject}, {teacher}) больше не действует.",
		uz: "{lesson} jadvaldan chiqdi, shuning uchun almashtirish ({subject}, {teacher}) endi amal qilmaydi.",
	},
	strandedCancellation: {
		en: "{lesson} is no longer on the timetable, so the substitution that cancelled it ({subject}, {teacher}) is stranded. It cancels no lesson that takes its place.",
		ru: "{lesson} снят с расписания, поэтому его отмена ({subject}, {teacher}) больше не действует. На новый урок в это время она не переходит.",
		uz: "{lesson} jadvaldan chiqdi, shuning uchun uning bekor qilinishi ({subject}, {teacher}) endi amal qilmaydi. O‘rniga kelgan dars bekor bo‘lmaydi.",
	},
	strandedAddedLesson: {
		en: "{lesson}, which its teacher added ({subject}, {teacher}), is cancelled with its day.",
		ru: "{lesson}, добавленный учителем ({subject}, {teacher}), отменён вместе со всем днём.",
		uz: "O‘qituvchi qo‘shgan {lesson} ({subject}, {teacher}) butun kun bilan birga bekor qilindi.",
	},
	staysCancelled: {
		en: "{lesson} ({subject}) is back on the timetable, and a substitution still cancels it.",
		ru: "{lesson} ({subject}) вернулся в расписание, но по-прежнему отменён заменой.",
		uz: "{lesson} ({subject}) jadvalga qaytdi, ammo almashtirish bo‘yicha hamon bekor qilingan.",
	},
	coverStays: {
		en: "{lesson} has another teacher on the timetable now, and {teacher} still covers it.",
		ru: "{lesson}: в расписании теперь другой учитель, но замену по-прежнему ведёт {teacher}.",
		uz: "{lesson}: jadvalda endi boshqa o‘qituvchi, ammo darsni hamon {teacher} almashtiradi.",
	},
	rowOfGoneLesson: {
		en: "{lesson} is no longer on the timetable, so its substitutions row does nothing.",
		ru: "{lesson} снят с расписания, поэтому его строка в заменах ничего не меняет.",
		uz: "{lesson} jadvaldan chiqqan, shuning uchun almashtirishlardagi qatori hech narsani o‘zgartirmaydi.",
	},
})
