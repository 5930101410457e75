import { createI18n } from '@/i18n/i18n';
import { formatFileSize } from './fileSize';

test.each([
    [0, 'en', '0 B'],
    [412_000, 'en', '412 KB'],
    [999_999, 'en', '1.0 MB'],
    [1_200_000, 'pt-BR', '1,2 MB'],
    [100_000_001, 'en', '100.1 MB']
] as const)('formats %d bytes in %s as "%s"', (sizeBytes, language, expectedText) => {
    expect(formatFileSize(createI18n(language).t, sizeBytes)).toBe(expectedText);
});
