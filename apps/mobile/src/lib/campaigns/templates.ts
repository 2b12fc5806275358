import {
  everyWeekday,
  groupRuleQuery,
  type ContentLanguage,
  type GroupRule,
  type ListedGroup,
} from '@mohur/contract';
import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { i18n } from '../../i18n';
import { onPhoneClock } from '../format';
import { usualEffects, type CampaignValues } from './form-values';

export const templateNames = ['winBack', 'quietDay', 'happyHour', 'regulars', 'blank'] as const;
export type TemplateName = (typeof templateNames)[number];

export const afternoonLull = { open: '15:00', close: '17:00' };

const presets: Record<TemplateName, Partial<CampaignValues> & { days: number }> = {
  winBack: { type: 'bonus', days: 14 },
  quietDay: { type: 'bonus', weekdays: [2], days: 28 },
  happyHour: { type: 'discount', percentOff: 20, weekdays: [1, 2, 3, 4, 5], hours: afternoonLull, days: 28 },
  regulars: { type: 'offer', days: 7 },
  blank: { days: 7 },
};

/** The rule of a template's group, if it has one. A link may say whom to win back. */
export function ruleFor(
  template: TemplateName,
  link: { inactiveDays?: string; branchId?: string },
): GroupRule | null {
  if (template === 'regulars') return { minStamps: 10 };
  if (template !== 'winBack') return null;
  const { inactiveDays = 30, branchId } = groupRuleQuery.safeParse(link).data ?? {};
  return { inactiveDays, branchId };
}

/** In each of the business's languages that the app has words for. */
function wordsOf(template: TemplateName, part: 'title' | 'body', languages: ContentLanguage[]) {
  if (template === 'blank') return {};
  const known = languages.filter((language) => i18n.hasResourceBundle(language, 'translation'));
  return Object.fromEntries(known.map((lng) => [lng, i18n.t(`campaignIdeas.${template}.${part}`, { lng })]));
}

interface Setting {
  languages: ContentLanguage[];
  branchIds: string[];
  group?: ListedGroup;
}

export function valuesFrom(template: TemplateName, { languages, branchIds, group }: Setting): CampaignValues {
  const { days, ...preset } = presets[template];
  const now = new Date();
  return {
    ...usualEffects,
    type: 'bonus',
    title: wordsOf(template, 'title', languages),
    body: wordsOf(template, 'body', languages),
    coverUrl: null,
    startAt: onPhoneClock(now.toISOString()),
    endAt: onPhoneClock(endOfDay(addDays(now, days)).toISOString()),
    weekdays: everyWeekday,
    hours: null,
    branchIds: group?.rule?.branchId ? [group.rule.branchId] : branchIds,
    audienceType: group ? 'group' : 'all',
    groupId: group?.id ?? null,
    groupName: group?.name ?? null,
    isPublished: true,
    ...preset,
  };
}
