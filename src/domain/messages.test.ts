import { findUnknownPlaceholders, renderMessage } from './messages';

it('matches a placeholder without accents or case', () => {
  expect(renderMessage('Hola, {DUENO}', { owner: 'Ana' })).toBe('Hola, Ana');
});

it('leaves no braces or double space for an empty value', () => {
  expect(renderMessage('Toby {hora} viene', {})).toBe('Toby viene');
});

it('lists each unknown placeholder once', () => {
  expect(findUnknownPlaceholders('{dia} {mascota} {dia}')).toEqual(['{dia}']);
});
