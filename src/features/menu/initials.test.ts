import { getInitials } from './initials';

test.each([
    ['Aurora Alimentos S.A.', 'AA'],
    ['Maria da Silva', 'MS'],
    ['  e\u0301rica   ávila ', 'ÉÁ'],
    ['Souza & Filhos', 'SF'],
    ['3M (Brasil)', '3B'],
    ['Tesouraria', 'T'],
    ['', '']
])('the initials of "%s" are "%s"', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
});
