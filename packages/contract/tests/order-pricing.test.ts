import fc from 'fast-check';
import { expect, it } from 'vitest';
import { discountOn, lowestPrice, menuLimits, orderLimits, orderTotal, priceItem } from '../src';

const seeded = { seed: 4509, numRuns: 300 };

const choice = fc.record({
  priceDifference: fc.integer({ min: -500, max: menuLimits.price }),
  isTicked: fc.boolean(),
});
const group = fc.record({
  kind: fc.constantFrom('one', 'any'),
  choices: fc.array(choice, { minLength: 1, maxLength: 5 }),
});

const purchase = fc
  .record({
    id: fc.uuid(),
    price: fc.integer({ min: 25_000, max: menuLimits.price }),
    qty: fc.integer({ min: 1, max: orderLimits.qty }),
    groups: fc.array(group, { maxLength: menuLimits.optionGroups }),
  })
  .map(({ id, price, qty, groups }) => {
    const optionGroups = groups.map(({ kind, choices }, groupIndex) => ({
      kind,
      choices: choices.map((fields, index) => ({ ...fields, id: `${groupIndex}.${index}` })),
    }));
    const chosen = optionGroups.flatMap(({ kind, choices }) =>
      kind === 'one' ? choices.slice(-1) : choices.filter(({ isTicked }) => isTicked),
    );
    const item = { productId: id, qty, choiceIds: chosen.map((option) => option.id) };
    return { product: { id, name: { en: 'Latte' }, price, optionGroups }, item, chosen };
  });

it('totals any basket as exact arithmetic does', () => {
  const basket = fc.array(purchase, { maxLength: orderLimits.lines });
  const property = fc.property(basket, (purchases) => {
    let exact = 0n;
    for (const { product, item, chosen } of purchases) {
      const amounts = [product.price, ...chosen.map((option) => option.priceDifference)];
      for (const amount of amounts) exact += BigInt(amount) * BigInt(item.qty);
    }

    expect(BigInt(orderTotal(purchases.map(({ item, product }) => priceItem(item, product))))).toBe(exact);
  });
  fc.assert(property, seeded);
});

it('keeps an agreed line whatever becomes of its product', () => {
  const property = fc.property(purchase, fc.nat(), ({ item, product }, price) => {
    const agreed = priceItem(item, product);

    expect(priceItem(item, { ...product, price, optionGroups: [] }, [agreed])).toEqual(agreed);
  });
  fc.assert(property, seeded);
});

it("never prices an item under its product's lowest price", () => {
  const property = fc.property(purchase, ({ item, product }) => {
    expect(priceItem(item, product).unitPrice).toBeGreaterThanOrEqual(lowestPrice(product));
  });
  fc.assert(property, seeded);
});

it('has limits under which the largest total is a safe integer', () => {
  const dearestItem = menuLimits.price * (1 + orderLimits.choices);

  expect(dearestItem * orderLimits.qty * orderLimits.lines).toBeLessThan(Number.MAX_SAFE_INTEGER);
});

it.each([
  [450, 15, 68],
  [449, 15, 67],
  [450, 100, 450],
  [9_007_199_254_740_949, 99, 8_917_127_262_193_540],
])('rounds the discount on %i at %i percent to %i', (amount, percentOff, discount) => {
  expect(discountOn(amount, percentOff)).toBe(discount);
});
