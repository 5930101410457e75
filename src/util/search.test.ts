import { createSearchMatcher, getAmountSearchText, normalizeSearchText } from './search';

const RECORD_TEXT = `${normalizeSearchText('Gráfica D’Ávila São João')} ${getAmountSearchText(421_590)}`;

test.each([
    'grafica',
    'GRÁFICA',
    '  joao   grafica ',
    "d'avila",
    '\u200Bsão',
    'Gra\u0301fica',
    '4.215,90',
    '4215,9',
    '4215.90',
    '4,215.90',
    'R$ 4.215',
    'r$4215'
])('%j finds the record', (searchText) => expect(createSearchMatcher(searchText)(RECORD_TEXT)).toBe(true));

test.each(['grafica maria', '4.215,91', '.*'])('%j does not find the record', (searchText) => {
    expect(createSearchMatcher(searchText)(RECORD_TEXT)).toBe(false);
});
