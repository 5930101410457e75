import type { TFunction } from 'i18next';

import type { Rejection } from '@/api/apiError';
import { formatApiError } from '@/api/errorMessages';
import type { Token } from '@/api/schemas';
import type { NoticeType } from '@/constants/notices';

export type DeletionResult = { token: Token } & (
    { status: 'deleted' | 'skipped' | 'unknown' } | { status: 'rejected'; rejection: Rejection }
);

/** In the order of the notice's sentences. The server's message follows the last. */
const CATEGORIES = ['deleted', 'alreadyDeleted', 'unlisted', 'listed', 'unverified', 'notDeleted'] as const;

export function getTokenLabel(t: TFunction, token: Token): string {
    return token.label.trim() || t('tokens.unnamed');
}

export function joinTokenLabels(t: TFunction, tokens: Token[]): string {
    return tokens.map((token) => getTokenLabel(t, token)).join(', ');
}

function getCategory(result: DeletionResult, listedTokens: Token[] | undefined): (typeof CATEGORIES)[number] {
    const isListed = listedTokens?.some(({ id }) => id === result.token.id);
    if (result.status === 'deleted') {
        return 'deleted';
    }
    if (result.status !== 'unknown') {
        return isListed === false ? 'alreadyDeleted' : 'notDeleted';
    }
    if (isListed === undefined) {
        return 'unverified';
    }
    return isListed ? 'listed' : 'unlisted';
}

/** An unknown outcome is reported only as what `listedTokens`, read after the deletion, shows. */
export function describeDeletion(
    t: TFunction,
    results: DeletionResult[],
    listedTokens: Token[] | undefined
): { type: NoticeType; message: string } {
    const sentences = new Set<string>();
    let type: NoticeType = 'success';
    for (const category of CATEGORIES) {
        const matches = results.filter((result) => getCategory(result, listedTokens) === category);
        if (matches.length > 0) {
            const tokens = matches.map(({ token }) => token);
            sentences.add(
                t(`tokens.results.${category}`, { count: tokens.length, labels: joinTokenLabels(t, tokens) })
            );
            type = category === 'deleted' ? 'success' : 'warning';
        }
    }
    for (const result of results) {
        if (result.status === 'rejected' && getCategory(result, listedTokens) === 'notDeleted') {
            sentences.add(formatApiError(t, result.rejection));
            type = 'error';
        }
    }
    const message = [...sentences].reduce((text, sentence) => `${text.replace(/\.$/, '')}. ${sentence}`);
    return { type, message };
}
