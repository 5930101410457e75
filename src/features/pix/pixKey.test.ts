import { formatPixKey } from './pixKey';

const RANDOM_KEY = '7d9f0335-8dcc-4054-9bf9-0dbd61d39558';

test.each([
    ['12345678909', { type: 'cpf', text: '123.456.789-09', listText: '***.456.789-**' }],
    [' 123.456.789-09 ', { type: 'cpf', text: '123.456.789-09', listText: '***.456.789-**' }],
    ['12345678000195', { type: 'cnpj', text: '12.345.678/0001-95' }],
    ['12ABC34501DE35', { type: 'cnpj', text: '12.ABC.345/01DE-35' }],
    ['+5511900000142', { type: 'phone', text: '+55 11 90000-0142' }],
    ['+5555990000142', { type: 'phone', text: '+55 55 99000-0142' }],
    ['cobranca@nuvem.example', { type: 'email', text: 'cobranca@nuvem.example' }],
    [RANDOM_KEY, { type: 'evp', text: RANDOM_KEY, listText: '7d9f0335…9558' }]
])('formats the key %p by its type', (pixKey, expectedKey) => {
    expect(formatPixKey(pixKey)).toEqual(expectedKey);
});

test.each(['', 'Ag 0912 / CC 44817-3', '12345678900', '12345678000100', '+14155550100'])(
    'returns the unrecognized key %p as received',
    (pixKey) => {
        expect(formatPixKey(pixKey)).toEqual({ text: pixKey });
    }
);
