import { accounts } from './001-accounts';
import { loyalty } from './002-loyalty';
import { images } from './003-images';
import { setup } from './004-setup';
import { menu } from './005-menu';
import { orders } from './006-orders';
import { reservations } from './007-reservations';
import { feedback } from './008-feedback';
import { campaigns } from './009-campaigns';
import { analytics } from './010-analytics';
import { imports } from './011-imports';
import { cardTotals } from './012-card-totals';
import { readIndexes } from './013-read-indexes';
import { stampHours } from './014-stamp-hours';

/** Applied in the order of their names. One that has been released is never edited. */
export const migrations = {
  '001-accounts': accounts,
  '002-loyalty': loyalty,
  '003-images': images,
  '004-setup': setup,
  '005-menu': menu,
  '006-orders': orders,
  '007-reservations': reservations,
  '008-feedback': feedback,
  '009-campaigns': campaigns,
  '010-analytics': analytics,
  '011-imports': imports,
  '012-card-totals': cardTotals,
  '013-read-indexes': readIndexes,
  '014-stamp-hours': stampHours,
};
