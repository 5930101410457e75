import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { en } from './en/resources';
import { ptBr } from './ptBr/resources';

function flattenResources(resources: object, prefix = ''): [key: string, text: string][] {
    return Object.entries(resources).flatMap(([name, value]) =>
        typeof value === 'string' ? [[prefix + name, value]] : flattenResources(value, `${prefix}${name}.`)
    );
}

function getPlaceholdersByKey(resources: object) {
    return Object.fromEntries(flattenResources(resources).map(([key, text]) => [key, text.match(/{{.*?}}/g)?.sort()]));
}

function readSourceText(): string {
    return readdirSync('src', { recursive: true, encoding: 'utf8' })
        .filter((filePath) => /(?<!\.test)\.tsx?$/.test(filePath) && !/^i18n.(en|ptBr)\b/.test(filePath))
        .map((filePath) => readFileSync(path.join('src', filePath), 'utf8'))
        .join('\n');
}

test('every translation key is used in src/', () => {
    const sourceText = readSourceText();
    const sourceWords = new Set(sourceText.match(/[\w-]+/g));
    const templatePatterns = [...sourceText.matchAll(/`(\w+\.[\w.]*\$\{[^`]*)`/g)].map(
        ([, template]) => new RegExp(`^${template.replace(/\$\{.*?\}/g, '([\\w-]+)')}$`)
    );
    // A template key counts as a use when each segment that it interpolates is also a word in the source.
    const isUsed = (key: string) =>
        sourceText.includes(`'${key}'`) ||
        templatePatterns.some((pattern) =>
            pattern
                .exec(key)
                ?.slice(1)
                .every((segment) => sourceWords.has(segment))
        );

    const keys = flattenResources(en).map(([key]) => key.replace(/_(zero|one|other)$/, ''));
    expect(keys.filter((key) => !isUsed(key))).toEqual([]);
});

test('English and Portuguese have the same placeholders', () => {
    expect(getPlaceholdersByKey(ptBr)).toStrictEqual(getPlaceholdersByKey(en));
});
