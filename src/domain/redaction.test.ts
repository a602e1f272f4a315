import { removeOwnerData } from './redaction';

it.each([
  ['LUCIA dice que tose', 'dice que tose'],
  ['Llamar al +34 (612) 34-56-78 si tose', 'Llamar al si tose'],
  ['Avisar a lh@example.com si tose', 'Avisar a si tose'],
])('removes the owner from "%s"', (text, expected) => {
  expect(removeOwnerData(text, 'Lucía de Herrera')).toBe(expected);
});

it('keeps clinical numbers, dates and the particles of a name', () => {
  const text = 'Fiebre de 39,5 desde el 10/01/2027, plaquetas 150000';

  expect(removeOwnerData(text, 'Lucía de Herrera')).toBe(text);
});

it.each(['fiebre 39.5-40.2 (3 días)', 'leucocitos 25.000 (6.000-17.000)', 'eritrocitos 4.500.000'])(
  'keeps the measurements in "%s"',
  (text) => {
    expect(removeOwnerData(text, 'Ana')).toBe(text);
  },
);
