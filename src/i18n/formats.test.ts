import { formatDueDate } from './dateFormats';
import { joinWithAnd } from './listFormats';
import { formatPrice } from './numberFormats';

it.each([
  [['Nala', 'Tom', 'Kira'], 'Nala, Tom y Kira'],
  [['Tom', 'Isis'], 'Tom e Isis'],
  [['Tom', 'Hielo'], 'Tom y Hielo'],
])('joinWithAnd joins %j', (names, expected) => {
  expect(joinWithAnd(names)).toBe(expected);
});

it.each([
  ['2027-01-09', 'Hace 3 días'],
  ['2027-01-11', 'Ayer'],
  ['2027-01-13', 'Mañana'],
  ['2027-01-15', 'Viernes 15'],
  ['2027-02-09', '9 feb'],
  ['2028-01-12', '12 ene 2028'],
])('formatDueDate writes %s as "%s"', (dueDate, expected) => {
  expect(formatDueDate(dueDate, '2027-01-12')).toBe(expected);
});

it.each([
  ['ES', '2.745,50\u00a0€'],
  ['MX', '$\u00a02,745.50'],
])('formatPrice follows region %s', (region, expected) => {
  expect(formatPrice(274_550, region)).toBe(expected);
});

it('selects plurals without Intl.PluralRules, as on Hermes', async () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  jest.resetModules();

  const { t } = await import('./index');
  const texts = [0, 1, 2].map((count) => t('contacts.imported', { count }));
  Intl.PluralRules = PluralRules;

  expect(texts).toEqual(['Ningún dueño nuevo', '1 dueño importado', '2 dueños importados']);
});
