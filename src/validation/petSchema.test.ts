import { buildPetSchema } from './petSchema';

function parsePet({ birth = {}, ...values }) {
  const defaults = {
    name: 'Toby',
    ownerId: 'owner',
    species: 'dog',
    breed: '',
    sex: 'm',
    weightKg: '',
    warningNote: '',
    microchip: '',
    notes: '',
  };
  return buildPetSchema('2027-01-12').safeParse({
    ...defaults,
    ...values,
    birth: { isEstimated: true, date: '', ageCount: '', ageUnit: 'years', ...birth },
  });
}

it('reads 4,5 as 4.5 kg', () => {
  expect(parsePet({ weightKg: '4,5' }).data.weightKg).toBe(4.5);
});

it('stores an age as an estimated birth date', () => {
  expect(parsePet({ birth: { ageCount: '8', ageUnit: 'months' } }).data).toMatchObject({
    birthDate: '2026-05-12',
    isBirthDateEstimated: true,
  });
});

it('keeps the stored estimate when the age is unchanged', () => {
  expect(parsePet({ birth: { date: '2024-06-01', ageCount: '2' } }).data.birthDate).toBe(
    '2024-06-01',
  );
});

it.each([
  [{ name: ' ' }, 'Escribe el nombre'],
  [{ name: 'a'.repeat(81) }, 'Máximo 80 caracteres'],
  [{ weightKg: '0,05' }, 'Entre 0,1 y 150 kg'],
  [{ weightKg: '151' }, 'Entre 0,1 y 150 kg'],
  [{ birth: { ageCount: '60' } }, 'Escribe una edad de hasta 37 años'],
  [{ birth: { isEstimated: false, date: '2027-01-13' } }, 'La fecha no puede ser futura'],
  [{ birth: { isEstimated: false, date: '1989-12-31' } }, 'La fecha no puede ser anterior a 1990'],
])('rejects %j', (values, expectedMessage) => {
  expect(parsePet(values).error.issues[0].message).toBe(expectedMessage);
});
