import type { LocalizedText } from './languages';
import type { OptionChoice, OptionGroup, OptionGroupFields, Product } from './menu';

export interface WantedItem {
  productId: string;
  qty: number;
  choiceIds?: string[];
  note?: string | null;
}

export interface PricedLine {
  productId: string;
  translatedName: LocalizedText;
  options: OptionChoice[];
  qty: number;
  /** With its options. */
  unitPrice: number;
  note: string | null;
}

type PricedProduct = Pick<Product, 'id' | 'name' | 'price' | 'optionGroups'>;

const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);

export const lineTotal = (line: Pick<PricedLine, 'qty' | 'unitPrice'>) => line.qty * line.unitPrice;

export const orderTotal = (lines: PricedLine[]) => sum(lines.map(lineTotal));

/** To the nearest minor unit, with a half going to the customer. */
export function discountOn(amount: number, percentOff: number): number {
  // Hundreds are taken apart, because the largest order times a percentage isn't a safe integer.
  return Math.floor(amount / 100) * percentOff + Math.round(((amount % 100) * percentOff) / 100);
}

/** What comes off an order's lines under a campaign, and what is left to pay. */
export function settleOrder(lines: PricedLine[], campaign: { percentOff: number | null } | null) {
  const percentOff = campaign?.percentOff ?? 0;
  const discount = discountOn(orderTotal(lines), percentOff);
  return { percentOff, discount, total: orderTotal(lines) - discount };
}

export const quantityOf = (lines: PricedLine[]) => sum(lines.map((line) => line.qty));

export function toWantedItem({ productId, qty, options, note }: PricedLine): WantedItem {
  return { productId, qty, choiceIds: options.map((option) => option.id), note };
}

/** The lines that hold the item's product with exactly its choices. */
export function linesLike<Line extends PricedLine>(lines: Line[], { productId, choiceIds = [] }: WantedItem) {
  return lines.filter(
    (line) =>
      line.productId === productId &&
      line.options.length === choiceIds.length &&
      line.options.every((option) => choiceIds.includes(option.id)),
  );
}

/** A "choose one" group that was left out takes its first choice. Null when the choices don't fit. */
function chooseOptions(groups: OptionGroup[], choiceIds: string[]): OptionChoice[] | null {
  const options: OptionChoice[] = [];
  for (const { kind, choices } of groups) {
    const chosen = choices.filter((choice) => choiceIds.includes(choice.id));
    if (kind === 'one' && chosen.length > 1) return null;
    options.push(...(kind === 'one' && chosen.length === 0 ? choices.slice(0, 1) : chosen));
  }
  return choiceIds.every((choiceId) => options.some((option) => option.id === choiceId)) ? options : null;
}

function priceFromMenu(item: WantedItem, product: PricedProduct): PricedLine | null {
  const options = chooseOptions(product.optionGroups, item.choiceIds ?? []);
  if (!options) return null;
  return {
    productId: product.id,
    translatedName: product.name,
    options,
    qty: item.qty,
    unitPrice: product.price + sum(options.map((option) => option.priceDifference)),
    note: item.note || null,
  };
}

/**
 * The one place where an item gets its price, for the app's running total and the server alike. What
 * an order already holds (`agreed`) keeps its name and price, whatever has happened to the menu since.
 */
export function priceItem(
  item: WantedItem,
  product: PricedProduct | undefined,
  agreed: PricedLine[] = [],
): PricedLine | null {
  const fromMenu = product ? priceFromMenu(item, product) : null;
  const [asNamed] = linesLike(agreed, item);
  const [withDefaults] = fromMenu ? linesLike(agreed, toWantedItem(fromMenu)) : [];
  const kept = asNamed ?? withDefaults;
  return kept ? { ...kept, qty: item.qty, note: item.note || null } : fromMenu;
}

/** What the product costs with its cheapest options. */
export function lowestPrice(product: { price: number; optionGroups: OptionGroupFields[] }): number {
  const cheapest = product.optionGroups.map(({ kind, choices }) => {
    const differences = choices.map((choice) => choice.priceDifference);
    return kind === 'one' ? Math.min(...differences) : sum(differences.filter((amount) => amount < 0));
  });
  return product.price + sum(cheapest);
}
