import type { LocalizedText, OptionGroupFields } from '@mohur/contract';
import * as draw from './menu-drawings';

export interface DemoProduct {
  name: LocalizedText;
  description: LocalizedText;
  price: number;
  picture: string;
  optionGroups?: OptionGroupFields[];
  standing?: 'soldOutInOldCity' | 'outOfSeason' | 'seasideOnly';
}

const words = (az: string, en = az) => ({ az, en });
const choice = (az: string, en: string, priceDifference = 0) => ({ name: words(az, en), priceDifference });

const size: OptionGroupFields = {
  name: words('Ölçü', 'Size'),
  kind: 'one',
  choices: [choice('Kiçik', 'Small'), choice('Orta', 'Medium', 80), choice('Böyük', 'Large', 150)],
};
const extras: OptionGroupFields = {
  name: words('Əlavələr', 'Extras'),
  kind: 'any',
  choices: [
    choice('Yulaf südü', 'Oat milk', 100),
    choice('Əlavə espresso', 'Extra shot', 120),
    choice('Karamel', 'Caramel', 70),
    choice('Öz fincanı', 'Own cup', -30),
  ],
};
const serving: OptionGroupFields = {
  name: words('Ölçü', 'Size'),
  kind: 'one',
  choices: [choice('Armudu stəkan', 'Armudu glass'), choice('Çaynik', 'Teapot', 500)],
};
const jams: OptionGroupFields = {
  name: words('Mürəbbə', 'Jam'),
  kind: 'any',
  choices: [choice('Ağ gilas', 'White cherry', 250), choice('Qoz', 'Walnut', 300)],
};

const tables = {
  sage: '#BFD3C1',
  clay: '#E5B9A0',
  sky: '#B7CCDD',
  sand: '#EAD7AE',
  rose: '#E6BFC0',
  teal: '#8DB8B2',
};

export const demoMenu: { name: LocalizedText; products: DemoProduct[] }[] = [
  {
    name: words('Qəhvə', 'Coffee'),
    products: [
      {
        name: words('Kapuçino', 'Cappuccino'),
        description: words(
          'İkiqat espresso və qalın süd köpüyü.',
          'A double espresso under thick milk foam.',
        ),
        price: 550,
        picture: draw.onTable(tables.sage, draw.cup('#B9783F', draw.foams.heart)),
        optionGroups: [size, extras],
      },
      {
        name: words('Latte'),
        description: words('Bol südlü, yumşaq qəhvə.', 'Mild, with plenty of steamed milk.'),
        price: 600,
        picture: draw.onTable(tables.clay, draw.cup('#C99460', draw.foams.fern)),
        optionGroups: [size, extras],
      },
      {
        name: words('Espresso'),
        description: words('Bakıda qovrulmuş Efiopiya dənələri.', 'Ethiopian beans, roasted in Baku.'),
        price: 350,
        picture: draw.onTable(tables.sky, draw.cup('#A8642B', draw.foams.crema, 0.72)),
      },
      {
        name: words('Amerikano', 'Americano'),
        description: words('İkiqat espresso və isti su.', 'A double espresso with hot water.'),
        price: 450,
        picture: draw.onTable(tables.sand, draw.cup('#3A2114', draw.foams.shine)),
        optionGroups: [size],
      },
    ],
  },
  {
    name: words('Çay', 'Tea'),
    products: [
      {
        name: words('Lənkəran çayı', 'Lankaran tea'),
        description: words('Məxməri qara çay, limon ilə.', 'Strong black tea, served with lemon.'),
        price: 250,
        picture: draw.onTable(tables.teal, draw.armudu('#A8321A')),
        optionGroups: [serving, jams],
      },
      {
        name: words('Kəklikotu çayı', 'Thyme tea'),
        description: words('Quba dağlarının kəklikotu ilə.', 'With wild thyme from the hills of Quba.'),
        price: 300,
        picture: draw.onTable(tables.sage, draw.armudu('#C9791E')),
        optionGroups: [serving, jams],
      },
    ],
  },
  {
    name: words('Şirniyyat', 'Pastries'),
    products: [
      {
        name: words('Bakı paxlavası', 'Baku pakhlava'),
        description: words('Qoz, hil və zəfəran ilə.', 'With walnuts, cardamom and saffron.'),
        price: 320,
        picture: draw.onTable(tables.teal, draw.pakhlava),
      },
      {
        name: words('Şəkərbura', 'Shekerbura'),
        description: words(
          'Badam içlikli, əl ilə naxışlanmış.',
          'Filled with almonds and patterned by hand.',
        ),
        price: 280,
        picture: draw.onTable(tables.rose, draw.shekerbura),
        standing: 'soldOutInOldCity',
      },
      {
        name: words('Kruassan', 'Croissant'),
        description: words('Hər səhər kərə yağı ilə bişirilir.', 'All butter, baked each morning.'),
        price: 400,
        picture: draw.onTable(tables.sky, draw.croissant),
      },
      {
        name: words('Ballı tort', 'Honey cake'),
        description: words('Nazik ballı qatlar və xama kremi.', 'Thin honey layers with sour cream.'),
        price: 650,
        picture: draw.onTable(tables.sage, draw.cakeSlice('#C98A3E', '#FBEBCB', '#E2AE62')),
      },
    ],
  },
  {
    name: words('Mətbəx', 'Kitchen'),
    products: [
      {
        name: words('Göyərti qutabı', 'Herb qutab'),
        description: words('İki ədəd, qatıq və sumaq ilə.', 'Two, with yoghurt and sumac.'),
        price: 480,
        picture: draw.onTable(tables.clay, draw.qutab),
      },
      {
        name: words('Pomidor-yumurta', 'Tomato and eggs'),
        description: words(
          'Zirə pomidoru ilə, yanında təndir çörəyi.',
          'Made with Zira tomatoes, with tandir bread.',
        ),
        price: 850,
        picture: draw.onTable(tables.sand, draw.eggsInPan),
      },
      {
        name: words('Mərci şorbası', 'Lentil soup'),
        description: words('Nanə və limon ilə.', 'With mint and lemon.'),
        price: 600,
        picture: draw.onTable(tables.teal, draw.soup),
      },
      {
        name: words('Toyuqlu sendviç', 'Chicken toastie'),
        description: words('Qril toyuq, pendir və pomidor.', 'Grilled chicken, cheese and tomato.'),
        price: 900,
        picture: draw.onTable(tables.rose, draw.sandwich),
      },
    ],
  },
  {
    name: words('Soyuq içkilər', 'Cold drinks'),
    products: [
      {
        name: words('Buzlu latte', 'Iced latte'),
        description: words('Espresso, soyuq süd və buz.', 'Espresso over cold milk and ice.'),
        price: 650,
        picture: draw.onTable(tables.sky, draw.tumbler('#9A5F32', '#F1DFC4')),
        optionGroups: [extras],
      },
      {
        name: words('Reyhan şərbəti', 'Basil sherbet'),
        description: words('Bənövşəyi reyhan və limondan.', 'Made from purple basil and lemon.'),
        price: 500,
        picture: draw.onTable(tables.sand, draw.tumbler('#D9577F', '#B83565', draw.lemonAndHerb)),
        standing: 'seasideOnly',
      },
      {
        name: words('Feyxoa limonadı', 'Feijoa lemonade'),
        description: words('Yalnız feyxoa mövsümündə.', 'Only while feijoas are in season.'),
        price: 550,
        picture: draw.onTable(tables.rose, draw.tumbler('#C4D97A', '#9DBF55', draw.lemonAndHerb)),
        standing: 'outOfSeason',
      },
    ],
  },
];
