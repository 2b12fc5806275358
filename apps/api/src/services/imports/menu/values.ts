import { menuLimits, parsePrice, type SkipReason } from '@mohur/contract';
import { compile } from 'html-to-text';

const longestPrice = 40;

/** Reads prices in one currency, with or without its own sign or code. */
export function priceReader(currency: string) {
  const sign = new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay: 'narrowSymbol' })
    .formatToParts(0)
    .find((part) => part.type === 'currency');

  return (cell?: string): number | SkipReason => {
    if (!cell) return 'price_missing';
    if (cell.length > longestPrice) return 'price_invalid';
    if (cell.toLowerCase() === 'variable') return 'price_variable';
    const digits = cell.replace(new RegExp(currency, 'i'), '').replace(sign?.value ?? '', '');
    const price = parsePrice(digits.normalize('NFKC'), currency);
    if ('problem' in price) return price.problem === 'price_invalid' ? 'price_invalid' : 'price_ambiguous';
    return price.amount < 0 || price.amount > menuLimits.price ? 'price_invalid' : price.amount;
  };
}

const htmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...['td', 'th'].map((selector) => ({ selector, format: 'block' })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, format: 'paragraph' })),
  ],
});

const markup = /<\/[a-z]\w*>|<(br|p|img)\b|&#?\w+;/i;

/** Plain text is left alone, since reading it as HTML would drop its line breaks and anything after a `<`. */
export const readDescription = (cell: string) => (markup.test(cell) ? htmlToText(cell).trim() : cell);
