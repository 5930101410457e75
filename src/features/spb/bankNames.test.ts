import { formatBank } from './bankNames';

test.each([
    ['341', '341 Itaú'],
    ['1', '001 Banco do Brasil'],
    ['010', '010 CREDICOAMO CREDITO RURAL COOPERATIVA'],
    ['999', '999'],
    ['60701190', '60701190']
])('bank code %s is shown as %s', (bankCode, expectedText) => {
    expect(formatBank(bankCode)).toBe(expectedText);
});
