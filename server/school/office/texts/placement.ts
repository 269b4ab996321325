import { phrases } from "../phrases"

export const say = phrases({
	whichYear: {
		en: "These files have terms for more than one year ({years}), so give the class's year.",
		ru: "В этих файлах есть четверти разных лет ({years}). Укажите год класса.",
		uz: "Bu fayllarda bir necha yil choraklari bor ({years}). Sinfning yilini yozing.",
	},
	undatedWithLaterYear: {
		en: 'The year {running} is running and {later} is loaded too. Say in "from" when this change begins.',
		ru: "Идёт {running} учебный год, и уже загружен {later}. Укажите в столбце «С», с какой даты действует изменение.",
		uz: "{running}-o‘quv yili davom etmoqda, {later}-yil ham yuklangan. O‘zgarish qachon boshlanishini «Dan» ustunida yozing.",
	},
	yearIsOver: {
		en: "This row would change the year {year}, which ended on {end}. Check its date, or load the next year's terms and classes first.",
		ru: "Строка изменила бы {year} учебный год, который закончился {end}. Проверьте дату или сначала загрузите четверти и классы следующего года.",
		uz: "Bu qator {end} kuni tugagan {year}-o‘quv yilini o‘zgartiradi. Sanani tekshiring yoki avval keyingi yil choraklari va sinflarini yuklang.",
	},
	dateOutsideYear: {
		en: "{date} is not in the school year from {start} to {end}. Check the date's year, or load that year's terms first.",
		ru: "{date} не входит в учебный год с {start} по {end}. Проверьте год в дате или сначала загрузите четверти того года.",
		uz: "{date} sanasi {start} dan {end} gacha bo‘lgan o‘quv yiliga kirmaydi. Sanadagi yilni tekshiring yoki avval o‘sha yil choraklarini yuklang.",
	},
	dayOffInNoYear: {
		en: "The day off on {date} is in no school year that is loaded, so it cancels no lessons. Check the date's year.",
		ru: "Выходной {date} не входит ни в один загруженный учебный год и не отменяет уроков. Проверьте год в дате.",
		uz: "{date} dam olish kuni yuklangan o‘quv yillariga kirmaydi va darslarni bekor qilmaydi. Sanadagi yilni tekshiring.",
	},
	dateFarAway: {
		en: "{date} is more than nine months away. Check the date's year.",
		ru: "Между {date} и сегодняшним днём больше девяти месяцев. Проверьте год в дате.",
		uz: "{date} bilan bugungi kun orasida to‘qqiz oydan ko‘p vaqt bor. Sanadagi yilni tekshiring.",
	},
	leavesBeforeJoining: {
		en: "The student would leave {className} before joining it, on {from}.",
		ru: "Дата выбытия из класса {className} раньше даты зачисления, {from}.",
		uz: "{className} sinfidan ketish sanasi qabul sanasidan ({from}) oldin.",
	},
	losesLaterPlace: {
		en: "{person} leaves on {until}, and so loses their place in {className} from {from}.",
		ru: "{person} выбывает {until} и теряет место в классе {className} с {from}.",
		uz: "{person} {until} kuni ketadi va {className} sinfidagi {from} dan boshlanadigan o‘rnini yo‘qotadi.",
	},
	firstDayKept: {
		en: "{person} is in the logs of {className} before {date}, so their first day there stays {from}.",
		ru: "{person} есть в журналах класса {className} до {date}, поэтому дата зачисления остаётся {from}.",
		uz: "{person} {className} sinfining {date} gacha bo‘lgan jurnallarida bor, shuning uchun qabul sanasi {from} bo‘lib qoladi.",
	},
	awaitsNextYear: {
		en: "{person} joins on {from}, and is in no class until {className} of that school year is loaded.",
		ru: "{person} зачисляется с {from} и остаётся без класса, пока не загружен {className} того учебного года.",
		uz: "{person} {from} dan qabul qilinadi va o‘sha o‘quv yilining {className} sinfi yuklanguncha sinfsiz turadi.",
	},
	leftOutOfYear: {
		en: 'These students of {className} are in no class in the year {year}: {people}. Give each a row for that year, or "until" if they leave.',
		ru: "Эти ученики класса {className} остались без класса в {year} учебном году: {people}. Добавьте им строки на этот год или укажите дату выбытия.",
		uz: "{className} sinfining bu o‘quvchilari {year}-o‘quv yilida sinfsiz qoldi: {people}. Ularga shu yil uchun qator qo‘shing yoki ketish sanasini yozing.",
	},
})
