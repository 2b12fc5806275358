import type { Chance } from './chance';

const words = (list: string) => list.split(/\s+/);

const women =
  words(`Aysel Leyla Günel Nərmin Sevinc Lalə Aynur Səbinə Nəzrin Türkan Zəhra Ülviyyə Könül Xədicə
  Mələk Şəbnəm Arzu İlahə Fəridə Nuranə`);
const men = words(`İlqar Elvin Orxan Murad Kamran Fərid Ramil Anar Nicat Cavid Samir Emil Ülvi Toğrul Ceyhun
  Rüfət Şahin Ayxan Əli Kənan`);
const families = words(`Məmmədov Əliyev Hüseynov Quliyev İsmayılov Cəfərov Rzayev Babayev Mustafayev Vəliyev
  Hacıyev Süleymanov Qasımov Bağırov Salmanov Tağıyev Axundov Şükürov Yusifov Nəsirov`);

export function inventName(chance: Chance): string {
  const family = chance.pick(families);
  return chance.happens(55) ? `${chance.pick(women)} ${family}a` : `${chance.pick(men)} ${family}`;
}

/** Distinct for each `serial` below 10,000. */
export function inventPhone(chance: Chance, serial: number): string {
  return `+994${chance.pick(['50', '51', '55', '70', '77'])}555${String(serial).padStart(4, '0')}`;
}
