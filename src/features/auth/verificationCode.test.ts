import { applyCodeInput, parsePastedCode } from './verificationCode';

test.each([
    '012345',
    '012 345',
    '012-345',
    '012 – 345',
    '012\u00A0345',
    '01 23 45',
    '0 1 2 3 4 5',
    ' 012345\r\n',
    '\u202A012 345\u202C',
    '０１２３４５'
])('reads the pasted code %j', (text) => expect(parsePastedCode(text)).toBe('012345'));

test.each(['', '12345', '1234567', '123456 654321', 'O12345', '40123-3', '11-01-27', '1234,56', 'NF 123456'])(
    'rejects the pasted text %j',
    (text) => expect(parsePastedCode(text)).toBeNull()
);

test.each([
    ['a first zero', '', '0', '0'],
    ['the sixth digit', '01234', '012345', '012345'],
    ['a backspace', '012', '01', '01'],
    ['a cleared input', '0123', '', ''],
    ['a digit after a complete code', '012345', '0123459', '9'],
    ['a paste after typed digits', '12', '12987 654', '987654'],
    ['a paste that repeats the typed digits', '12', '12123456', '123456'],
    ['a paste before typed digits', '12', '91234512', '912345'],
    ['autofill that completes typed digits', '12', '123456', '123456'],
    ['autofill over five typed digits', '12345', '987654', '987654'],
    ['autofill over a complete code', '123456', '987 654', '987654'],
    ['autofill that inserts the code again', '123456', '123456123456', '123456'],
    ['a short paste', '', '1234', null],
    ['a long paste after typed digits', '12', '1212345678', null],
    ['a paste that only adds up to six digits', '12', '1234-56', null],
    ['text pasted over typed digits', '12345', 'NF 12', null]
])('applies %s', (_description, code, text, expectedCode) => expect(applyCodeInput(code, text)).toBe(expectedCode));
