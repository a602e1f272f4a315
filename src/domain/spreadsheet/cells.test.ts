import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import fc from 'fast-check';
import { toLocalDate } from '@/domain/dates';
import { foldText } from '@/domain/text';
import { readDateCell } from './dateCells';
import { readHeader } from './headers';
import { readAgeCell, readWeightCell } from './valueCells';

const SEED = { seed: 1, numRuns: 500 };

describe('readDateCell', () => {
  it('reads any day-first spelling of a date', () => {
    const dates = fc.date({
      min: new Date(1990, 0, 2),
      max: new Date(2040, 0, 1),
      noInvalidDate: true,
    });
    const patterns = fc.constantFrom(
      'dd/MM/yyyy',
      'd-M-yy',
      'dd.MM.yyyy',
      'yyyy-MM-dd',
      'yyyy/M/d',
      'yyyyMMdd',
      'd-MMM-yy',
      "d 'de' MMMM 'de' yyyy",
      'MMMM d, yyyy',
      'EEEE, d MMMM yyyy',
      'EEE dd/MM/yyyy',
      'dd/MM/yyyy HH:mm',
      "yyyy-MM-dd'T'HH:mm:ss",
    );

    fc.assert(
      fc.property(dates, patterns, fc.constantFrom(es, enUS), (date, pattern, locale) => {
        expect(readDateCell(format(date, pattern, { locale }), 'dayFirst')).toEqual({
          date: toLocalDate(date),
          isEstimated: false,
        });
      }),
      SEED,
    );
  });

  it('reads a date cell that lost its format', () => {
    expect(readDateCell('44289', 'dayFirst').date).toBe('2021-04-03');
  });

  it.each([
    ['2021', '2021-07-01'],
    ['abril 2021', '2021-04-15'],
    ['04/2021', '2021-04-15'],
  ])('estimates "%s" as %s', (cell, date) => {
    expect(readDateCell(cell, 'dayFirst')).toEqual({ date, isEstimated: true });
  });

  it.each(['31/02/2021', '01/01/1985', 'pronto', '3/4', '12'])('rejects "%s"', (cell) => {
    expect(readDateCell(cell, 'dayFirst')).toBeNull();
  });
});

describe('readWeightCell', () => {
  it('reads any weight with either decimal mark and any spelling of kg', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 100, max: 150_000 }),
        fc.constantFrom('.', ','),
        fc.constantFrom('', 'kg', ' KG', ' kilos', ' Kg.'),
        (grams, mark, unit) => {
          expect(readWeightCell(String(grams / 1000).replace('.', mark) + unit)).toBe(grams / 1000);
        },
      ),
      SEED,
    );
  });

  it.each([
    ['900 g', '', 0.9],
    ['1.200 gr', '', 1.2],
    ['10', 'Peso (lb)', 4.536],
    ['380', '', null],
    ['4 patas', '', null],
  ])('reads "%s" under "%s" as %s', (cell, header, expected) => {
    expect(readWeightCell(cell, header)).toBe(expected);
  });
});

it.each([
  ['3', 'Edad', '2024-01-12'],
  ['3', 'Edad (meses)', '2026-10-12'],
  ['2 años y 3 meses', '', '2024-10-12'],
  ['1 año y medio', '', '2025-07-12'],
  ['adulto', '', null],
  ['3/4', '', null],
])('readAgeCell reads "%s" under "%s" as %s', (cell, header, expected) => {
  expect(readAgeCell(cell, header, '2027-01-12')).toBe(expected);
});

it('readHeader ignores case, accents, separators and padding', () => {
  const headers = fc.constantFrom(
    ['Nombre del dueño', 'ownerName'],
    ['Teléfono del dueño', 'phone'],
    ['Nombre de la mascota', 'petName'],
    ['Pet name', 'petName'],
    ['Tipo de animal', 'species'],
    ['F. Nacimiento', 'birthDate'],
    ['Date of birth', 'birthDate'],
    ['Última visita', 'lastVisit'],
    ['Próxima vacuna', 'nextVaccination'],
    ['Sexo del propietario', 'other'],
    ['Nº de chip', 'microchip'],
  );
  const respellings = fc.subarray([
    (text) => text.toUpperCase(),
    foldText,
    (text) => text.replaceAll(' ', '_'),
    (text) => ` ${text}: `,
    (text) => text.normalize('NFD'),
  ]);

  fc.assert(
    fc.property(headers, respellings, ([header, expectedMeaning], transforms) => {
      expect(readHeader(transforms.reduce((text, transform) => transform(text), header))).toBe(
        expectedMeaning,
      );
    }),
    SEED,
  );
});
