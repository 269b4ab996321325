import { phrases } from "../../office/phrases"

export const say = phrases({
	title: { en: "Journals", ru: "Журналы", uz: "Jurnallar" },
	download: { en: "Download", ru: "Скачать", uz: "Yuklab olish" },
	term: { en: "Term", ru: "Период", uz: "Davr" },
	class: { en: "Class", ru: "Класс", uz: "Sinf" },
	subject: { en: "Subject", ru: "Предмет", uz: "Fan" },
	allSubjects: { en: "All subjects", ru: "Все предметы", uz: "Barcha fanlar" },
	allClasses: { en: "All classes", ru: "Все классы", uz: "Barcha sinflar" },
	allTeachers: { en: "All teachers", ru: "Все учителя", uz: "Barcha o‘qituvchilar" },
	wholeClass: { en: "The whole class", ru: "Весь класс", uz: "Butun sinf" },
	chooseClass: { en: "Choose a class", ru: "Выберите класс", uz: "Sinfni tanlang" },
	noClasses: {
		en: "Classes appear here once they are loaded under Sheets and their school year has begun.",
		ru: "Классы появятся здесь, когда они будут загружены из таблиц и начнётся учебный год.",
		uz: "Sinflar jadvallardan yuklanib, o‘quv yili boshlangach shu yerda ko‘rinadi.",
	},

	unfinishedTab: { en: "To complete", ru: "Незаполненные", uz: "To‘ldirilmagan" },
	unfinished: { en: "Journals to complete", ru: "Незаполненные журналы", uz: "To‘ldirilmagan jurnallar" },
	whatIsUnfinished: {
		en: "This quarter’s lessons that have begun and lack a topic or attendance. Teachers see the same list in the app. A log filled in with no signal stays here until it is sent.",
		ru: "Уроки этой четверти, которые уже начались, но остались без темы или посещаемости. Учителя видят тот же список в приложении. Журнал, заполненный без сети, останется здесь, пока не будет отправлен.",
		uz: "Shu chorakda boshlangan, lekin mavzusi yoki davomati kiritilmagan darslar. O‘qituvchilar ilovada xuddi shu ro‘yxatni ko‘radi. Internetsiz to‘ldirilgan jurnal yuborilguncha shu yerda turadi.",
	},
	allComplete: {
		en: "Every log is complete.",
		ru: "Все журналы заполнены.",
		uz: "Barcha jurnallar to‘ldirilgan.",
	},
	noQuarterRuns: {
		en: "No quarter is running, so no log can be filled in. A class’s journal shows what was left empty.",
		ru: "Сейчас четверть не идёт, и заполнять журналы нельзя. Что осталось пустым, видно в классном журнале.",
		uz: "Hozir chorak davom etmayapti, jurnallarni to‘ldirib bo‘lmaydi. Bo‘sh qolganlari sinf jurnalida ko‘rinadi.",
	},
	lessons: { en: "Lessons", ru: "Уроков", uz: "Darslar" },
	earliest: { en: "Earliest", ru: "Самый ранний", uz: "Eng avvalgisi" },
	lacks: { en: "Missing", ru: "Не заполнено", uz: "To‘ldirilmagan" },
	hasLeft: { en: "Has left", ru: "Уже не работает", uz: "Ishdan ketgan" },
	unfinishedBeforeToday: {
		en: "Logs of earlier days still to complete: {logs}. Teachers: {teachers}.",
		ru: "Незаполненных журналов за прошлые дни: {logs}. Учителей: {teachers}.",
		uz: "O‘tgan kunlarning to‘ldirilmagan jurnallari: {logs} ta. O‘qituvchilar: {teachers} nafar.",
	},

	late: { en: "Late changes", ru: "Поздние изменения", uz: "Kech kelgan o‘zgarishlar" },
	whatIsLate: {
		en: "A phone with no signal may send its log up to 21 days after the quarter has ended, or after the lesson has gone to another teacher. These changes are in the journal already. Check whether they bear on a final grade.",
		ru: "Телефон, который был без сети, может отправить журнал в течение 21 дня после конца четверти или передачи урока другому учителю. Эти изменения уже в журнале. Проверьте, не влияют ли они на итоговые оценки.",
		uz: "Internetsiz qolgan telefon jurnalni chorak tugagach yoki dars boshqa o‘qituvchiga o‘tgach 21 kun ichida yuborishi mumkin. Bu o‘zgarishlar jurnalga kiritilgan. Yakuniy baholarga ta’sirini tekshiring.",
	},
	nothingLate: {
		en: "Nothing has arrived late.",
		ru: "Поздних изменений не было.",
		uz: "Kech kelgan o‘zgarishlar yo‘q.",
	},
	periodNo: { en: "period {period}", ru: "{period}-й урок", uz: "{period}-dars" },
	arrived: { en: "Arrived {when}", ru: "Получено {when}", uz: "Qabul qilindi: {when}" },
	afterLock: { en: "After the quarter’s end", ru: "После конца четверти", uz: "Chorak tugagach" },
	fromFormer: { en: "From a former teacher", ru: "От прежнего учителя", uz: "Avvalgi o‘qituvchidan" },
	resent: {
		en: "Sent again after a restore",
		ru: "Повторно, после восстановления данных",
		uz: "Ma’lumotlar tiklangach qayta yuborilgan",
	},
	markChanged: {
		en: "{name}: was “{before}”, now “{after}”",
		ru: "{name}: было «{before}», стало «{after}»",
		uz: "{name}: avval «{before}», endi «{after}»",
	},
	commented: {
		en: "{name}, comment: {comment}",
		ru: "{name}, комментарий: {comment}",
		uz: "{name}, izoh: {comment}",
	},
	noMarkChanged: {
		en: "No grade, absence or lateness changed.",
		ru: "Оценки, пропуски и опоздания не менялись.",
		uz: "Baholar, qoldirilgan darslar va kechikishlar o‘zgarmagan.",
	},
	noGrade: { en: "no grade", ru: "без оценки", uz: "bahosiz" },
	absent: { en: "absent", ru: "отсутствует", uz: "kelmadi" },
	wasLate: { en: "late", ru: "опоздание", uz: "kechikdi" },
	lateThisWeek: {
		en: "Late changes to journals in the last 7 days: {count}.",
		ru: "Поздних изменений в журналах за последние 7 дней: {count}.",
		uz: "So‘nggi 7 kunda jurnallarga kech kelgan o‘zgarishlar: {count} ta.",
	},

	classJournals: { en: "Class journals", ru: "Классные журналы", uz: "Sinf jurnallari" },
	journalOf: { en: "Journal of {name}", ru: "Журнал {name} класса", uz: "{name} sinf jurnali" },
	downloadQuarter: { en: "Download the quarter", ru: "Скачать за четверть", uz: "Chorakni yuklab olish" },
	downloadYear: { en: "Download the year", ru: "Скачать за год", uz: "Yilni yuklab olish" },
	noLessons: {
		en: "There were no such lessons. Choose another quarter or subject.",
		ru: "Таких уроков не было. Выберите другую четверть или предмет.",
		uz: "Bunday darslar bo‘lmagan. Boshqa chorak yoki fanni tanlang.",
	},

	finals: { en: "Final grades", ru: "Итоговые оценки", uz: "Yakuniy baholar" },
	stepDownload: {
		en: "1. Download the sheet",
		ru: "1. Скачайте ведомость",
		uz: "1. Qaydnomani yuklab oling",
	},
	howToFill: {
		en: "It has each student’s average in each subject. The teacher puts the final grade, from 2 to 5, in the last column.",
		ru: "В ней средний балл каждого ученика по каждому предмету. Итоговую оценку, от 2 до 5, учитель ставит в последнем столбце.",
		uz: "Unda har bir o‘quvchining har bir fandan o‘rtacha bahosi bor. O‘qituvchi yakuniy bahoni (2 dan 5 gacha) oxirgi ustunga qo‘yadi.",
	},
	emptySheet: {
		en: "That sheet would have no students. Choose another class, teacher or term.",
		ru: "В такой ведомости нет учеников. Выберите другой класс, учителя или период.",
		uz: "Bunday qaydnomada o‘quvchilar yo‘q. Boshqa sinf, o‘qituvchi yoki davrni tanlang.",
	},
	stepUpload: { en: "2. Load it back", ru: "2. Загрузите её обратно", uz: "2. Uni qayta yuklang" },
	howToLoad: {
		en: "You will see what changes before families do. An empty grade is skipped, and a corrected sheet can be loaded again. To take a grade back, add a column “removed” and put “yes” in its row.",
		ru: "Вы увидите изменения раньше, чем семьи. Пустая оценка пропускается, а исправленную ведомость можно загрузить ещё раз. Чтобы убрать оценку, добавьте столбец «Удалить» и напишите «да» в её строке.",
		uz: "O‘zgarishlarni oilalardan oldin siz ko‘rasiz. Bo‘sh baho o‘tkazib yuboriladi, tuzatilgan qaydnomani qayta yuklash mumkin. Bahoni olib tashlash uchun «O‘chirilsin» ustunini qo‘shib, uning qatoriga «ha» deb yozing.",
	},
	filledSheets: { en: "Filled-in sheets", ru: "Заполненные ведомости", uz: "To‘ldirilgan qaydnomalar" },
	check: { en: "Check", ru: "Проверить", uz: "Tekshirish" },
	withoutFinals: {
		en: "{term}. Classes with no final grades yet: {classes}.",
		ru: "{term}. Классы, где ещё нет итоговых оценок: {classes}.",
		uz: "{term}. Yakuniy baholari hali yo‘q sinflar: {classes}.",
	},

	cards: { en: "Report cards", ru: "Табели", uz: "Tabellar" },
	cardsOf: { en: "Report cards of {name}", ru: "Табели {name} класса", uz: "{name} sinf tabellari" },
	card: { en: "Report card", ru: "Табель успеваемости", uz: "O‘zlashtirish tabeli" },
	noStudents: {
		en: "There were no such students in the class then. Choose another term or student.",
		ru: "В это время таких учеников в классе не было. Выберите другой период или ученика.",
		uz: "O‘sha paytda sinfda bunday o‘quvchilar bo‘lmagan. Boshqa davr yoki o‘quvchini tanlang.",
	},
	finalsMissing: {
		en: "Final grades not given yet for this term: {count}. They print as dashes.",
		ru: "За этот период не выставлено итоговых оценок: {count}. Вместо них будут прочерки.",
		uz: "Bu davr uchun qo‘yilmagan yakuniy baholar: {count} ta. Ularning o‘rnida chiziqcha chiqadi.",
	},
	quarterAverage: { en: "Average, {term}", ru: "Средний балл, {term}", uz: "O‘rtacha baho, {term}" },
	yearAverage: { en: "The year’s average", ru: "Средний балл за год", uz: "Yillik o‘rtacha baho" },
	absences: { en: "Lessons missed", ru: "Пропущено уроков", uz: "Qoldirilgan darslar" },
	days: { en: "Days with a missed lesson", ru: "Дней с пропусками", uz: "Dars qoldirilgan kunlar" },
	lates: { en: "Times late", ru: "Опозданий", uz: "Kechikishlar" },
	homeroom: { en: "Homeroom teacher", ru: "Классный руководитель", uz: "Sinf rahbari" },
	parent: { en: "Parent’s signature", ru: "Подпись родителя", uz: "Ota-ona imzosi" },
})

export const shortTerms = phrases({
	q1: { en: "Q1", ru: "I", uz: "I" },
	q2: { en: "Q2", ru: "II", uz: "II" },
	q3: { en: "Q3", ru: "III", uz: "III" },
	q4: { en: "Q4", ru: "IV", uz: "IV" },
	year: { en: "Year", ru: "Год", uz: "Yil" },
})
