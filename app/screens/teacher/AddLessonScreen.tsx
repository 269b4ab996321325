import { newLessonSchema, ROOM_LIMIT } from "@school-diary/core"
import { useState, type ReactElement } from "react"
import { useClassChoice } from "../../components/classes/useClassChoice"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { JournalCard } from "../../components/teacher/JournalCard"
import { Hint } from "../../components/ui/AppText"
import { Button } from "../../components/ui/Button"
import { Card } from "../../components/ui/Card"
import { Choices } from "../../components/ui/Choices"
import { Field } from "../../components/ui/Field"
import { FailureNotice, Notice } from "../../components/ui/Notice"
import { Pager } from "../../components/ui/Pager"
import { dotted } from "../../helpers/format"
import { useAddLesson, useFreePeriods, useTypedRoom } from "../../hooks/school/addedLessons"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"

const formSchema = newLessonSchema.omit({ clientId: true })

export function AddLessonScreen(route: { date: string }): ReactElement {
	const { t } = useWords()
	const navigation = useRouter()
	const { taught, choices } = useClassChoice((candidate) => candidate.subjects.length > 0)
	const [date, setDate] = useState(route.date)
	const [subjectLabel, setSubjectLabel] = useState<string>()
	const [chosenPeriod, setPeriod] = useState<number>()
	const [room, setRoom] = useTypedRoom()

	const subjects = (taught?.subjects ?? []).map((one) => ({
		...one,
		value: dotted(one.name, one.group),
		label: dotted(one.name, one.group),
	}))
	const subject = subjects.find(({ value }) => value === subjectLabel) ?? subjects[0]
	const slots = useFreePeriods(taught?.id, date)
	const free = slots.data
	const period = free?.find((slot) => slot.period === chosenPeriod)?.period
	const request = formSchema.safeParse({
		classGroupId: taught?.id,
		subjectId: subject?.id,
		group: subject?.group,
		date,
		period,
		room,
	}).data

	function close(): void {
		setRoom(undefined)
		navigation.goBack()
	}
	const { add, added } = useAddLesson([date, taught?.id, subjectLabel, chosenPeriod], close, slots.retry)

	const header = <DetailHeader title={t("addLesson.title")} />
	if (added)
		return (
			<Screen header={header} footer={<Button label={t("common.done")} onPress={close} />}>
				<Notice tone="good" text={t("addedLesson.done")} />
				<JournalCard
					lesson={added}
					showDate
					onOpen={(log) => {
						setRoom(undefined)
						navigation.replace("Log", log)
					}}
				/>
			</Screen>
		)
	return (
		<Screen
			header={header}
			footer={
				<>
					<FailureNotice failure={slots.failure ?? add.failure} />
					<Button
						label={t("addLesson.submit")}
						disabled={!request}
						isBusy={add.isBusy}
						onPress={() => request && add.run(request)}
					/>
				</>
			}
		>
			<Pager step="day" date={date} onChange={setDate} />
			<Card>
				<Choices {...choices} />
				<Choices
					label={t("field.subjectName")}
					showLabel
					options={subjects}
					chosen={subject?.value}
					onChoose={setSubjectLabel}
				/>
				<Choices
					label={t("addLesson.period")}
					showLabel
					options={(free ?? []).map((slot) => ({
						value: slot.period,
						label: dotted(String(slot.period), slot.start),
					}))}
					chosen={period}
					onChoose={setPeriod}
				/>
				{!slots.failure && !free?.length && (
					<Hint>{t(free || !taught ? "addLesson.noneFree" : "common.loading")}</Hint>
				)}
				<Field label={t("field.room")} maxLength={ROOM_LIMIT} value={room} onChangeText={setRoom} />
			</Card>
		</Screen>
	)
}
