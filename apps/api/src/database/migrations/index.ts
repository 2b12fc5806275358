import { accounts } from './001-accounts';
import { loyalty } from './002-loyalty';
import { images } from './003-images';

/** Applied in the order of their names. One that has been released is never edited. */
export const migrations = {
  '001-accounts': accounts,
  '002-loyalty': loyalty,
  '003-images': images,
};
