import {
  linesLike,
  orderLimits,
  priceItem,
  toWantedItem,
  type Menu,
  type Order,
  type PricedLine,
} from '@mohur/contract';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { announceProblem } from '../lib/announcements';

function draftOf(order: Order | undefined) {
  const lines: PricedLine[] = order?.items ?? [];
  return {
    lines,
    tableLabel: order?.tableLabel ?? '',
    note: order?.note ?? '',
    customer: order?.customer ?? null,
    version: order?.version,
    isChanged: false,
  };
}

/** An order being taken or edited. Its lines follow the menu's prices, as the server's will. */
export function useBasket(menu: Menu | undefined, order?: Order) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(() => draftOf(order));
  const products = useMemo(
    () =>
      new Map(
        menu?.categories.flatMap((category) => category.products).map((product) => [product.id, product]),
      ),
    [menu],
  );

  const agreed = order?.items ?? [];
  const lines = draft.lines.map(
    (line) => priceItem(toWantedItem(line), products.get(line.productId), agreed) ?? line,
  );

  const change = (changes: Partial<typeof draft>) =>
    setDraft((present) => ({ ...present, ...changes, isChanged: true }));

  /** A quantity of nought removes the line. */
  function replace(line: PricedLine, replacement: PricedLine) {
    change({ lines: lines.map((held) => (held === line ? replacement : held)).filter(({ qty }) => qty > 0) });
  }

  function add(line: PricedLine) {
    const same = linesLike(lines, toWantedItem(line)).find(({ note }) => note === line.note);
    if (same) replace(same, { ...same, qty: Math.min(same.qty + line.qty, orderLimits.qty) });
    else if (lines.length < orderLimits.lines) change({ lines: [...lines, line] });
    else announceProblem(t('basket.full', { limit: orderLimits.lines }));
  }

  const { tableLabel, note, customer, version } = draft;
  const input = {
    tableLabel,
    note,
    version,
    customerId: customer?.id ?? null,
    items: lines.map(toWantedItem),
  };
  const startAgain = () => setDraft(draftOf(order));
  return {
    ...draft,
    lines,
    agreed,
    products,
    hasMenu: menu !== undefined,
    input,
    change,
    add,
    replace,
    startAgain,
  };
}

export type Basket = ReturnType<typeof useBasket>;
