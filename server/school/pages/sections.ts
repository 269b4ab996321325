import { coverSection } from "./cover/section"
import { homeSection } from "./home/section"
import { journalsSection } from "./journals/section"
import { messagesSection } from "./messages/section"
import { moneySection } from "./money/section"
import { peopleSection } from "./people/section"
import { sheetsSection } from "./sheets/section"
import type { Section } from "./kit"

const OF_WORK = [sheetsSection, peopleSection, coverSection, journalsSection, moneySection, messagesSection]

/** In the order of the navigation. */
export const SECTIONS: readonly Section[] = [homeSection(OF_WORK), ...OF_WORK]
