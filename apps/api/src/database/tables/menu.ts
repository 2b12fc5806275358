import type { Instant, LocalizedText, OptionGroup } from '@mohur/contract';
import type { Generated, GeneratedAlways } from 'kysely';

export interface MenuTables {
  menuCategories: { id: Generated<string>; businessId: string; name: LocalizedText; sortIndex: number };
  products: {
    id: Generated<string>;
    businessId: string;
    categoryId: string | null;
    position: GeneratedAlways<number>;
    name: LocalizedText;
    description: Generated<LocalizedText>;
    price: number;
    imageId: string | null;
    available: Generated<boolean>;
    optionGroups: Generated<OptionGroup[]>;
    createdAt: Instant;
    /** A deleted product stays for the orders that name it, without a category, picture or branch. */
    deletedAt: Instant | null;
  };
  productBranches: { businessId: string; productId: string; branchId: string; soldOutUntil: Instant | null };
}
