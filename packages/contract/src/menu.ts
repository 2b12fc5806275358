import { z } from 'zod';
import { chosenBranchIds } from './branches';
import { imageInput } from './images';
import { localizedText, localizedTextSchema, requiredLocalizedText } from './languages';
import { pageQuery } from './paging';
import { flag, id, idList, text } from './values';

export const menuErrors = {
  category_not_empty: { status: 409, message: 'This category still has products ({{products}}).' },
  too_many_categories: { status: 409, message: 'A menu holds at most {{limit}} categories.' },
  too_many_products: { status: 409, message: 'A menu holds at most {{limit}} products.' },
  product_not_at_branch: { status: 409, message: "This product isn't on this branch's menu." },
  price_too_high: { status: 422, message: 'That price is too high.' },
  price_below_zero: { status: 422, message: 'With its cheapest options, this would cost less than nothing.' },
};

export const menuLimits = {
  categories: 500,
  products: 5000,
  optionGroups: 10,
  choices: 100,
  nameLength: 200,
  price: 1_000_000_000,
};

const menuName = requiredLocalizedText(menuLimits.nameLength);

export const optionKinds = ['one', 'any'] as const;

export const optionChoiceFields = z.object({
  /** Send it back unchanged, so that baskets which hold the choice stay good. */
  id: id.optional(),
  name: menuName,
  priceDifference: z.int().min(-menuLimits.price, 'price_too_high').max(menuLimits.price, 'price_too_high'),
});

export const optionGroupFields = z.object({
  id: id.optional(),
  name: menuName,
  kind: z.enum(optionKinds),
  choices: z.array(optionChoiceFields).min(1).max(menuLimits.choices),
});
export type OptionGroupFields = z.infer<typeof optionGroupFields>;

export const optionChoiceSchema = z.object({ id, name: localizedTextSchema, priceDifference: z.int() });
export type OptionChoice = z.infer<typeof optionChoiceSchema>;

const optionGroupSchema = z.object({
  id,
  name: localizedTextSchema,
  kind: z.enum(optionKinds),
  choices: z.array(optionChoiceSchema),
});
export type OptionGroup = z.infer<typeof optionGroupSchema>;

export const productFields = z.object({
  categoryId: id,
  name: menuName,
  description: localizedText(4096),
  price: z.int().min(0).max(menuLimits.price, 'price_too_high'),
  /** Only ever the business's own. */
  currency: text(3).toUpperCase().optional(),
  imageUrl: imageInput,
  available: z.boolean(),
  branchIds: chosenBranchIds,
  optionGroups: z.array(optionGroupFields).max(menuLimits.optionGroups),
});
export type ProductFields = z.infer<typeof productFields>;

export const createProductInput = productFields.partial({
  description: true,
  imageUrl: true,
  available: true,
  optionGroups: true,
});
export type CreateProductInput = z.infer<typeof createProductInput>;

export const updateProductInput = productFields.partial();
export type UpdateProductInput = z.infer<typeof updateProductInput>;

export const productSchema = z.object({
  id,
  categoryId: id,
  name: localizedTextSchema,
  description: localizedTextSchema,
  price: z.int(),
  currency: z.string(),
  imageUrl: z.string().nullable(),
  available: z.boolean(),
  branchIds: z.array(id),
  /** Where it is sold out for the rest of the branch's day. */
  soldOutBranchIds: z.array(id),
  optionGroups: z.array(optionGroupSchema),
});
export type Product = z.infer<typeof productSchema>;

export type ProductStanding = 'onSale' | 'elsewhere' | 'unavailable' | 'soldOut';

export function standingAt(
  product: Pick<Product, 'available' | 'branchIds' | 'soldOutBranchIds'>,
  branchId: string,
): ProductStanding {
  if (!product.branchIds.includes(branchId)) return 'elsewhere';
  if (!product.available) return 'unavailable';
  return product.soldOutBranchIds.includes(branchId) ? 'soldOut' : 'onSale';
}

export const soldOutInput = z.object({ branchId: id, soldOut: z.boolean() });
export type SoldOutInput = z.infer<typeof soldOutInput>;

export const productsQuery = pageQuery.extend({ branchId: id.optional(), categoryId: id.optional() });
export type ProductsQuery = z.infer<typeof productsQuery>;

export const menuCategoryFields = z.object({
  name: menuName,
  sortIndex: z.int().min(0).max(1_000_000).optional(),
});
export type MenuCategoryFields = z.infer<typeof menuCategoryFields>;

export const updateMenuCategoryInput = menuCategoryFields.partial();
export const categoryOrderInput = z.object({ categoryIds: idList(menuLimits.categories) });
export const deleteCategoryQuery = z.object({ withProducts: flag.default(false) });

export const menuCategorySchema = z.object({
  id,
  businessId: id,
  name: localizedTextSchema,
  sortIndex: z.int(),
  /** At every branch, the member's or not. */
  productCount: z.int(),
  /** Whether one of its products is at a branch that isn't the member's. */
  isShared: z.boolean(),
});
export type MenuCategory = z.infer<typeof menuCategorySchema>;

export const menuQuery = z.object({ branchId: id.optional() });

export const menuSchema = z.object({
  categories: z.array(menuCategorySchema.extend({ products: z.array(productSchema) })),
});
export type Menu = z.infer<typeof menuSchema>;
