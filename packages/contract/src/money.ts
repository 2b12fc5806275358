export const moneyErrors = {
  price_invalid: { status: 422, message: 'Enter a price in digits.' },
  price_decimals: { status: 422, message: 'A price in this currency has at most {{limit}} decimals.' },
};

// ISO 4217's exceptions to two decimals. Intl's figures differ from these, and from phone to phone.
const withoutDecimals = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const withThreeDecimals = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export function currencyDecimals(currency: string): number {
  if (withoutDecimals.includes(currency)) return 0;
  return withThreeDecimals.includes(currency) ? 3 : 2;
}

/** A separator marks thousands only where it can't be the decimal one: it repeats, or the other follows it. */
function withoutGrouping(typed: string): string {
  const compact = typed.trim().replace(/(\d)[\s'’](?=\d{3}(\D|$))/g, '$1');
  if (/^\d{1,3}(,\d{3})+(,\d{3}|\.\d*)$/.test(compact)) return compact.replaceAll(',', '');
  if (/^\d{1,3}(\.\d{3})+(\.\d{3}|,\d*)$/.test(compact)) return compact.replaceAll('.', '');
  return compact;
}

type ParsedPrice = { amount: number } | { problem: 'price_invalid' | `price_decimals:${number}` };

/** Reads `4,50` or `4.50` as minor units, by its digits and never through a float. */
export function parsePrice(typed: string, currency: string): ParsedPrice {
  const [, sign, whole = '', fraction = ''] =
    /^([-+−]?)(\d{0,12})(?:[.,](\d*))?$/.exec(withoutGrouping(typed)) ?? [];
  if (whole === '' && fraction === '') return { problem: 'price_invalid' };

  const decimals = currencyDecimals(currency);
  const spareDigits = fraction.slice(decimals);
  // Spare zeros are harmless, except in `4,500`, which may as well mean thousands.
  const mayMeanThousands = spareDigits !== '' && fraction.length === 3;
  if (/[1-9]/.test(spareDigits) || mayMeanThousands) return { problem: `price_decimals:${decimals}` };

  const amount = Number(whole + fraction.slice(0, decimals).padEnd(decimals, '0'));
  return { amount: sign === '-' || sign === '−' ? 0 - amount : amount };
}
