import { matchesSearch, searchTerms, searchTextOf, type BranchSummary, type Page } from '@mohur/contract';
import { platform } from './platform';

/** The first branch whose name matches what was typed. */
export async function findBranch(typed = ''): Promise<BranchSummary> {
  const { items } = await platform.get<Page<BranchSummary>>('/branches');
  const branch = items.find(({ name }) => matchesSearch(searchTextOf(name), searchTerms(typed)));
  if (branch) return branch;
  console.error(`Name one of these branches: ${items.map(({ name }) => name).join(', ')}`);
  process.exit(1);
}
