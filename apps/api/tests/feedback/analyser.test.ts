import { describe, expect, it } from 'vitest';
import { builtInAnalyser, findOpinions } from '../../src/analyser/built-in';

const read = (language, text, rating = null) =>
  findOpinions({ language, text, rating })
    .map(({ key, sentiment }) => `${key} ${sentiment}`)
    .sort()
    .join(', ');

// The sentences in this file are model-written and model-labelled.
describe.each([
  [
    'en',
    [
      ['Great coffee but we waited forever', 'drinks pos, waiting neg'],
      ['The soup was not good', 'food neg'],
      ['The tea wasn’t bad', 'drinks pos'],
      ['The cakes and the service were excellent', 'food pos, service pos'],
      ['The latte was lovely and the barista was rude', 'drinks pos, service neg'],
      ['No wifi. Comfortable bed!', 'facilities neg, room pos'],
      ["We didn't wait at all", 'waiting pos'],
      ['Perfect location, though overpriced', 'location pos, price neg'],
      ['The music was too loud; the floor was dirty', 'ambience neg, cleanliness neg'],
      ['Never again', 'general neg'],
    ],
  ],
  [
    'az',
    [
      ['Qəhvə əla idi, amma çox gözlədik', 'drinks pos, waiting neg'],
      ['qehve ela idi amma cox gozledik', 'drinks pos, waiting neg'],
      ['chay yaxshi idi', 'drinks pos'],
      ['Yemək dadlı deyildi', 'food neg'],
      ['Xidmət pis deyil', 'service pos'],
      ['Desertləri bəyənmədim', 'food neg'],
      ['QİYMƏTLƏR ÇOX BAHADIR', 'price neg'],
      ['Otaq rahatdır, internet işləmir', 'facilities neg, room pos'],
      ['Musiqi xoşuma gəlmədi', 'ambience neg'],
      ['Tövsiyə etmirəm', 'general neg'],
    ],
  ],
  [
    'ru',
    [
      ['Кофе отличный, но ждали очень долго', 'drinks pos, waiting neg'],
      ['Суп не понравился', 'food neg'],
      ['Официант невежливый', 'service neg'],
      ['Номер удобный, а кондиционер не работает', 'facilities neg, room pos'],
      ['Совсем недорого', 'price pos'],
      ['Всё замечательно', 'general pos'],
    ],
  ],
  [
    'tr',
    [
      ['Kahve harikaydı ama çok bekledik', 'drinks pos, waiting neg'],
      ['Yemekler lezzetli değildi', 'food neg'],
      ['Çorba lezzetsizdi', 'food neg'],
      ['Tatlıyı beğenmedim', 'food neg'],
      ['Personel çok kibar, fiyatlar uygun', 'price pos, service pos'],
      ['Otopark yok', 'facilities neg'],
    ],
  ],
])('in %s', (language, sentences) => {
  it.each(sentences)('reads "%s" as %s', (text, opinions) => {
    expect(read(language, text)).toBe(opinions);
  });
});

it.each([
  [5, 'drinks pos'],
  [3, 'drinks neutral'],
  [1, 'drinks neg'],
  [null, 'drinks neutral'],
])('leans on a rating of %s where the words give no signal', (rating, opinions) => {
  expect(read('en', 'That espresso', rating)).toBe(opinions);
});

it('believes the words over the rating', () => {
  expect(read('en', 'The cake was stale', 5)).toBe('food neg');
});

it('goes by the rating alone in a language without a vocabulary', () => {
  expect(read('de', 'Das Bad war sauber', 5)).toBe('general pos');
});

it('counts an opinion once however often a comment repeats it', () => {
  expect(read('en', 'Great coffee. Lovely tea. Perfect latte.')).toBe('drinks pos');
});

it('lets other work run while it reads many comments', async () => {
  const comments = Array(1000).fill({
    language: 'en',
    text: 'Great coffee but we waited forever',
    rating: 3,
  });
  const finished = [];

  setImmediate(() => finished.push('other work'));
  await builtInAnalyser.label(comments);
  finished.push('analysis');

  expect(finished).toEqual(['other work', 'analysis']);
});
