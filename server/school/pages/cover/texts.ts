import { phrases } from "../../office/phrases"

export const say = phrases({
	title: { en: "Cover", ru: "Замены", uz: "Almashtirishlar" },
	absence: { en: "Arrange cover", ru: "Назначить замену", uz: "Dars almashtirish" },
	arranged: { en: "What is arranged", ru: "Назначенные замены", uz: "Belgilangan almashtirishlar" },
	daysOff: { en: "Days off", ru: "Выходные дни", uz: "Dam olish kunlari" },

	absent: { en: "Absent teacher", ru: "Кто отсутствует", uz: "Kelmaydigan o‘qituvchi" },
	firstDay: { en: "First day", ru: "Первый день", uz: "Birinchi kun" },
	lastDay: {
		en: "Last day, if several",
		ru: "Последний день, если их несколько",
		uz: "Oxirgi kun, bir necha kun bo‘lsa",
	},
	showLessons: { en: "Show the lessons", ru: "Показать уроки", uz: "Darslarni ko‘rsatish" },
	pickTeacher: {
		en: "Choose a teacher and dates to see each of their lessons, and who is free to take it.",
		ru: "Выберите учителя и даты, чтобы увидеть уроки и коллег, свободных в это время.",
		uz: "Darslarni va o‘sha vaqtda bo‘sh hamkasblarni ko‘rish uchun o‘qituvchi va sanalarni tanlang.",
	},
	noTeachers: {
		en: "There are no teachers yet. Load them and the timetable under Sheets first.",
		ru: "Учителей пока нет. Сначала загрузите их и расписание в разделе «Таблицы».",
		uz: "Hozircha o‘qituvchilar yo‘q. Avval «Jadvallar» bo‘limida ularni va dars jadvalini yuklang.",
	},
	noLessons: {
		en: "{name} has no lessons on these days. Choose other dates.",
		ru: "{name}: в эти дни уроков нет. Выберите другие даты.",
		uz: "{name}: bu kunlarda dars yo‘q. Boshqa sanalarni tanlang.",
	},
	endsBeforeStart: {
		en: "The last day is before the first.",
		ru: "Последний день раньше первого.",
		uz: "Oxirgi kun birinchi kundan oldin.",
	},
	tooManyDays: {
		en: "Too many days at once. The most allowed: {most}.",
		ru: "Слишком много дней за один раз. Можно не больше {most}.",
		uz: "Bir marta uchun kunlar juda ko‘p. Ko‘pi bilan {most} kun.",
	},
	lesson: {
		en: "Period {period}, {className}",
		ru: "{period}-й урок, {className}",
		uz: "{period}-dars, {className}",
	},
	room: { en: "room {room}", ru: "каб.\u00a0{room}", uz: "{room}-xona" },
	takenBy: { en: "Who takes it", ru: "Кто проведёт", uz: "Kim o‘tadi" },
	subject: { en: "Subject", ru: "Предмет", uz: "Fan" },
	noChange: { en: "No change", ru: "Без изменений", uz: "O‘zgarishsiz" },
	cancelLesson: { en: "Cancel the lesson", ru: "Отменить урок", uz: "Darsni bekor qilish" },
	asTimetabled: {
		en: "Return to the timetable",
		ru: "Вернуть как в расписании",
		uz: "Jadvaldagidek qaytarish",
	},
	sameSubject: {
		en: "Free, and teach this subject",
		ru: "Свободны, ведут этот предмет",
		uz: "Bo‘sh, shu fandan dars beradi",
	},
	inSchool: {
		en: "Free, with other lessons that day",
		ru: "Свободны, в этот день есть уроки",
		uz: "Bo‘sh, o‘sha kuni darsi bor",
	},
	notInSchool: { en: "No lessons that day", ru: "В этот день нет уроков", uz: "O‘sha kuni darsi yo‘q" },
	mayBeAway: {
		en: "Are replaced themselves that day",
		ru: "В этот день их самих заменяют",
		uz: "O‘sha kuni o‘zi almashtirilgan",
	},
	nobodyFree: {
		en: "Nobody else is free at this time.",
		ru: "В это время больше никто не свободен.",
		uz: "Bu vaqtda boshqa hech kim bo‘sh emas.",
	},
	cancelled: { en: "Cancelled", ru: "Отменён", uz: "Bekor qilingan" },
	coveredBy: { en: "Substitution: {name}", ru: "Замена: {name}", uz: "Almashtirildi: {name}" },
	taught: { en: "Already logged", ru: "Уже записан в журнал", uz: "Jurnalga yozilgan" },
	addedByTeacher: {
		en: "The teacher added this lesson, and can remove it in the app.",
		ru: "Этот урок добавлен учителем, который может удалить его в приложении.",
		uz: "Bu darsni o‘qituvchi qo‘shgan va uni ilovada o‘chirishi mumkin.",
	},
	onlyTeacherCanAdd: {
		en: "This lesson is not on the timetable. Its teacher can add it again in the app.",
		ru: "Этого урока нет в расписании. Учитель может снова добавить его в приложении.",
		uz: "Bu dars jadvalda yo‘q. O‘qituvchi uni ilovada qayta qo‘shishi mumkin.",
	},
	areTold: {
		en: "The classes and teachers see the changes in the app at once.",
		ru: "Классы и учителя сразу увидят изменения в приложении.",
		uz: "Sinflar va o‘qituvchilar o‘zgarishlarni ilovada darhol ko‘radi.",
	},
	save: { en: "Save the cover", ru: "Сохранить замены", uz: "Almashtirishlarni saqlash" },
	nothingChosen: {
		en: "Choose a colleague, or Cancel the lesson, for at least one lesson.",
		ru: "Хотя бы для одного урока выберите коллегу или «Отменить урок».",
		uz: "Kamida bitta dars uchun hamkasbni yoki «Darsni bekor qilish»ni tanlang.",
	},
	lessonChanged: {
		en: "A lesson was logged or left the timetable while the page was open. Check the list again.",
		ru: "Пока страница была открыта, один из уроков записали в журнал или сняли с расписания. Проверьте список ещё раз.",
		uz: "Sahifa ochiq turganda darslardan biri jurnalga yozildi yoki jadvaldan chiqdi. Ro‘yxatni qayta tekshiring.",
	},
	notFree: {
		en: "{name} is not free at this time. Choose someone else.",
		ru: "{name} в это время не может. Выберите другого учителя.",
		uz: "{name} bu vaqtda bo‘sh emas. Boshqa o‘qituvchini tanlang.",
	},
	subjectNeedsTeacher: {
		en: "Choose who takes the lesson, or leave its subject unchanged.",
		ru: "Выберите, кто проведёт урок, или оставьте предмет без изменений.",
		uz: "Darsni kim o‘tishini tanlang yoki fanni o‘zgarishsiz qoldiring.",
	},
	saved: {
		en: "Saved for {name}, {dates} — {counts}.",
		ru: "Сохранено: {name}, {dates} — {counts}.",
		uz: "Saqlandi: {name}, {dates} — {counts}.",
	},
	savedWith: {
		en: "{saved} Covering: {names}.",
		ru: "{saved} Кто заменяет: {names}.",
		uz: "{saved} O‘rinbosar o‘qituvchilar: {names}.",
	},
	countCovered: {
		en: "lessons covered: {count}",
		ru: "заменено уроков: {count}",
		uz: "{count} ta dars almashtirildi",
	},
	countCancelled: {
		en: "lessons cancelled: {count}",
		ru: "отменено уроков: {count}",
		uz: "{count} ta dars bekor qilindi",
	},
	countReturned: {
		en: "lessons returned to the timetable: {count}",
		ru: "возвращено к расписанию: {count}",
		uz: "{count} ta dars jadvaldagidek qaytarildi",
	},

	since: { en: "From the date", ru: "Начиная с даты", uz: "Shu sanadan boshlab" },
	nothingArranged: {
		en: "No lesson is covered or cancelled from this date on. When a teacher is away, open Arrange cover.",
		ru: "С этой даты нет ни замен, ни отменённых уроков. Если учитель отсутствует, откройте «Назначить замену».",
		uz: "Bu sanadan boshlab almashtirilgan yoki bekor qilingan dars yo‘q. O‘qituvchi kelmasa, «Dars almashtirish»ni oching.",
	},
	timetabled: { en: "On the timetable: {name}", ru: "По расписанию: {name}", uz: "Jadval bo‘yicha: {name}" },
	returned: {
		en: "{date}. {lesson} is as on the timetable again.",
		ru: "{date}. {lesson}: снова как в расписании.",
		uz: "{date}. {lesson}: yana jadvaldagidek.",
	},

	declare: { en: "Declare a day off", ru: "Объявить выходной", uz: "Dam olish kuni e’lon qilish" },
	forWhom: { en: "For whom", ru: "Для кого", uz: "Kim uchun" },
	wholeSchool: { en: "The whole school", ru: "Вся школа", uz: "Butun maktab" },
	date: { en: "Date", ru: "Дата", uz: "Sana" },
	action: { en: "Action", ru: "Действие", uz: "Amal" },
	whatDayOffDoes: {
		en: "A day off takes its lessons out of the diaries, except those already logged. It sends no notification, so post an announcement too.",
		ru: "Выходной убирает уроки этого дня из дневников, кроме уже записанных в журнал. Уведомление не отправляется, поэтому опубликуйте и объявление.",
		uz: "Dam olish kuni darslari kundaliklardan olinadi, jurnalga yozilganlari qoladi. Bildirishnoma yuborilmaydi, shuning uchun e’lon ham joylang.",
	},
	noSchoolDays: {
		en: "There is no school on these dates as it is. Check the date and its year.",
		ru: "В эти даты занятий и так нет. Проверьте дату и год.",
		uz: "Bu sanalarda shundoq ham dars yo‘q. Sana va yilni tekshiring.",
	},
	declared: {
		en: "{whom}: no school on {dates}.",
		ru: "{whom}: объявлен выходной, {dates}.",
		uz: "{whom}: {dates} — dam olish e’lon qilindi.",
	},
	comingDaysOff: { en: "Coming days off", ru: "Предстоящие выходные", uz: "Kelgusi dam olish kunlari" },
	pastDaysOff: {
		en: "Earlier this school year",
		ru: "Ранее в этом учебном году",
		uz: "Shu o‘quv yilida o‘tganlari",
	},
	noDaysOff: {
		en: "None is declared. Sundays and school breaks need no declaring.",
		ru: "Пока не объявлено. Воскресенья и каникулы объявлять не нужно.",
		uz: "Hozircha e’lon qilinmagan. Yakshanba va ta’tillarni e’lon qilish shart emas.",
	},
	takeBack: { en: "Take back", ru: "Отменить", uz: "Bekor qilish" },
	dayOffUndone: {
		en: "{whom}: the day off on {date} is taken back.",
		ru: "{whom}: выходной {date} отменён.",
		uz: "{whom}: {date}dagi dam olish kuni bekor qilindi.",
	},

	leaverHasLessons: {
		en: "{name} still has lessons after their last day. In the coming week: {count}. Arrange cover, or load a new timetable.",
		ru: "{name}: после выбытия остаются уроки, в ближайшую неделю — {count}. Назначьте замену или загрузите новое расписание.",
		uz: "{name} ketganidan keyin ham darslari qolgan, yaqin haftada — {count} ta. Darslarni almashtiring yoki yangi jadval yuklang.",
	},
})
