import { maskDateInput, parseDateInput, validateDateRange } from './dateInput';

test.each(['04012027', '04/01/2027', '4/1/2027', '4-1-2027', '04.01.2027', '4/012027'])(
    'typing %s gives 4 January',
    (keys) => {
        const text = [...keys].reduce((currentText, key) => maskDateInput(currentText + key), '');
        expect(parseDateInput(text)).toBe('2027-01-04');
    }
);

test.each([
    ' 04/01/2027 ',
    '\u200E04/01/2027',
    '2027-01-04',
    '2027-01-04T10:00:00Z',
    '4/1/2027 09:30',
    '04 / 01 / 2027'
])('pasting %j gives 4 January', (text) => {
    expect(parseDateInput(maskDateInput(text))).toBe('2027-01-04');
});

test.each(['04/01/27', '04/01/27 09:30', '4 de janeiro de 2027', ''])('pasting %j gives no date', (text) => {
    expect(parseDateInput(maskDateInput(text))).toBeNull();
});

test('deleting a digit of the day leaves the month and year in place', () => {
    expect(maskDateInput('0/01/2027')).toBe('0/01/2027');
});

test.each([
    ['31/02/2027', '01/03/2027', 'invalidStart'],
    ['01/01/2027', '29/02/2027', 'invalidEnd'],
    ['01/01/2027', '01/13/2027', 'invalidEnd'],
    ['02/01/2027', '01/01/2027', 'endBeforeStart'],
    ['01/01/2027', '02/04/2027', 'rangeTooLong'],
    ['01/01/2027', '01/04/2027', { from: '2027-01-01', to: '2027-04-01' }],
    ['29/02/2028', '29/02/2028', { from: '2028-02-29', to: '2028-02-29' }]
])('the range %s to %s is %j', (startText, endText, expectedResult) => {
    expect(validateDateRange(startText, endText)).toEqual(expectedResult);
});
