import { analyticsQuery, type Figures } from '@mohur/contract';
import { readOverview } from '../analytics/overview';
import { inMajorUnits, type Cell, type ExportScope, type Sheet } from './sheet';

function figureCells(figures: Figures, currency: string): Cell[] {
  return [
    figures.newCustomers,
    figures.stamps,
    figures.completedCards,
    figures.redemptions,
    figures.expiredRewards,
    figures.orders,
    inMajorUnits(figures.revenue, currency),
    currency,
    figures.reservations,
    figures.noShowRate === null ? null : (figures.noShowRate * 100).toFixed(1),
    figures.averageRating?.toFixed(2) ?? null,
  ];
}

/** The table that compares branches, with their total beneath. */
export async function* analyticsSheet({ context, member, branchId, days, words }: ExportScope): Sheet {
  const { currency } = member.business;
  const { branches, totals } = await readOverview(context, member, analyticsQuery.parse({ days, branchId }));
  yield [
    words.headings.analytics,
    ...branches.map((branch) => [branch.name, ...figureCells(branch, currency)]),
    [words.total, ...figureCells(totals, currency)],
  ];
}
