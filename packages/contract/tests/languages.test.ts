import { expect, it } from 'vitest';
import { localizedText, pickTranslation } from '../src';

it("prefers the reader's language", () => {
  expect(pickTranslation({ az: 'Çay', en: 'Tea' }, 'en', 'az')).toBe('Tea');
});

it('falls back to the default language', () => {
  expect(pickTranslation({ ru: 'Чай', az: 'Çay' }, 'en', 'az')).toBe('Çay');
});

it('drops a translation that was left blank', () => {
  expect(localizedText(20).parse({ az: ' Çay ', en: ' ' })).toEqual({ az: 'Çay' });
});
