import { accounts } from './001-accounts';
import { loyalty } from './002-loyalty';

/** Applied in the order of their names. One that has been released is never edited. */
export const migrations = {
  '001-accounts': accounts,
  '002-loyalty': loyalty,
};
