import { parseAddress } from './address';

describe('parseAddress', () => {
    test.each([
        [' Https://ERP.example/Api/ ', 'https://erp.example/Api'],
        ['erp.example:8443/finance?x=1#y', 'https://erp.example:8443/finance']
    ])('normalizes %j', (address, expectedUrl) => {
        expect(parseAddress(address)).toBe(expectedUrl);
    });

    test.each([
        ['http://erp.example', 'must use https:'],
        ['https://ana:secret@erp.example', 'must not contain a username or password'],
        ['two words', 'not a valid URL']
    ])('rejects %j', (address, expectedMessage) => {
        expect(() => parseAddress(address)).toThrow(expectedMessage);
    });
});
