import type { BranchSummary, GroupRule } from '@mohur/contract';
import { i18n } from '../../i18n';
import { dotted, formatNumber } from '../format';

export const describeCustomerCount = (count: number) =>
  i18n.t('groups.customerCount', { count, number: formatNumber(count) });

export function describeRule({ branchId, minStamps, inactiveDays }: GroupRule, branches: BranchSummary[]) {
  const branch = branches.find(({ id }) => id === branchId)?.name ?? i18n.t('cards.anotherBranch');
  const conditions = dotted(
    inactiveDays ? i18n.t('groups.awayFor', { count: inactiveDays }) : null,
    minStamps ? i18n.t('groups.withStamps', { count: minStamps }) : null,
    branchId && i18n.t('groups.visited', { branch }),
  );
  return conditions || i18n.t('campaigns.audiences.all');
}
