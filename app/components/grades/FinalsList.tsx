import { groupBy, TERMS } from "@school-diary/core"
import type { ReactElement } from "react"
import { useFinals } from "../../hooks/school/grades"
import { useWords } from "../../hooks/ui/useWords"
import { AppText, Hint } from "../ui/AppText"
import { Blank, LoadingOrError } from "../ui/Blank"
import { Card, RowsCard } from "../ui/Card"
import { Column, Row } from "../ui/Flex"
import { GradeChip } from "../ui/GradeChip"
import { ListRow } from "../ui/ListRow"

export function FinalsList(): ReactElement {
	const { t, format } = useWords()
	const query = useFinals()
	if (!query.data) return <LoadingOrError query={query} />
	const { finals, rankings } = query.data
	const bySubject = groupBy(
		format.sorted(finals, (final) => final.subjectName),
		(final) => final.subjectName,
	)
	return (
		<>
			{rankings.length > 0 && (
				<RowsCard title={t("finals.ranking")}>
					{rankings.map(({ term, rank, classSize, average }) => (
						<ListRow
							key={term}
							title={t("finals.rank", { rank, classSize })}
							detail={t(`term.${term}`)}
							end={<GradeChip value={average} isAverage />}
						/>
					))}
				</RowsCard>
			)}
			{finals.length === 0 && (
				<Blank icon="ribbon-outline" title={t("finals.none")} text={t("finals.noneHelp")} />
			)}
			{[...bySubject].map(([name, own]) => (
				<Card key={name}>
					<AppText bold>{name}</AppText>
					<Row>
						{TERMS.map((term) => (
							<Column key={term} fill gap="hair">
								<Hint centered>{t(`term.short.${term}`)}</Hint>
								<GradeChip value={own.find((final) => final.term === term)?.grade ?? null} />
							</Column>
						))}
					</Row>
				</Card>
			))}
		</>
	)
}
