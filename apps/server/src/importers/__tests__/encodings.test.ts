import { expect, test } from '@jest/globals';

import { readChecklist } from '../index.ts';
import { file } from './files.ts';

/** A checklist as Windows saves it in a code page of one byte a letter. */
function savedAs(encoding: string, ...questions: string[]) {
  const letters = new TextDecoder(encoding).decode(Uint8Array.from({ length: 256 }, (_, at) => at));
  const text = ['Section;Question', ...questions.map((question) => `Tools;${question}`)].join('\n');
  return file(Uint8Array.from(text, (letter) => letters.indexOf(letter)));
}

const questionsIn = async (path: string, encoding?: string) =>
  (await readChecklist(path, { encoding })).items.map(({ question }) => question);

test.each([
  'Is the café clean?',
  'Sind die Prüfgeräte geprüft? Größe, Maß, Öl',
  '¿Está el almacén limpio? Año 1º, Nº 4, 2ª planta',
  'L’échelle créée est-elle vérifiée ? À côté, cœur, œil, « été »',
  'A manutenção está em ordem? OPERAÇÕES, NÃO',
  'È così? Perché più qualità',
  'Är förrådet städat? Værktøj på plads? Pääkäyttäjä',
  'Er þetta viðhald í lagi?',
  '20 °C ± 2 – “ok” § 3, 5 m³, 2 ft³, 10 µm, ½, ¾in, £5, €3, ISO®',
])('a short Western file is read as it is: %s', async (question) => {
  expect(await questionsIn(savedAs('windows-1252', question))).toEqual([question]);
});

test.each([
  ['windows-1250', 'Czy narzędzia są skalibrowane?'],
  ['windows-1250', 'Czy gaśnica jest sprawna?'],
  ['windows-1250', 'Właz'],
  ['windows-1250', 'Czy każdy ma kask?'],
  ['windows-1250', 'Jsou měřidla kalibrována?'],
  ['windows-1250', 'Érvényes a jegyzőkönyv?'],
  ['windows-1251', 'Инструмент откалиброван?'],
  ['windows-1251', 'Цех'],
  ['windows-1253', 'Είναι καθαρό?'],
  ['windows-1254', 'Aletler kalibre edilmiş mi?'],
])('a short %s file asks for --encoding, which settles it: %s', async (encoding, question) => {
  const path = savedAs(encoding, question);
  await expect(readChecklist(path)).rejects.toThrow('Name its code page with --encoding');
  expect(await questionsIn(path, encoding)).toEqual([question]);
});

test('a longer file in another script needs no option', async () => {
  const questions = [
    'Проверено ли состояние всех инструментов и приборов перед началом работы?',
    'Хранятся ли записи о проверке оборудования в течение трех лет после ремонта?',
    'Прошел ли персонал обучение по охране труда и пожарной безопасности на производстве?',
  ];
  expect(await questionsIn(savedAs('windows-1251', ...questions))).toEqual(questions);
});

test('UTF-8 with one stray byte is refused, not read as a code page', async () => {
  const path = file(Buffer.concat([Buffer.from('Question\nIs the café at 5 '), Buffer.of(0xb0)]));
  await expect(readChecklist(path)).rejects.toThrow('--encoding');
});
