import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Token } from '@/api/schemas';
import { Button } from '@/components/button/button';
import { StateMessage } from '@/components/feedback/stateMessage';
import { Header } from '@/components/header/header';
import { Screen, ScreenFooter } from '@/components/layout/screen';
import { ScreenScroll } from '@/components/layout/screenScroll';
import { useSheet } from '@/components/sheet/useSheet';
import { CardSkeleton } from '@/components/skeleton/cardSkeleton';
import { DataStatusBanner } from '@/features/common/dataStatusBanner';
import { ReadErrorState } from '@/features/common/readErrorState';
import { TokenDeletionSheet } from './tokenDeletionSheet';
import { TokenRows } from './tokenRows';
import { useTokenList } from './useTokenList';

export function TokenList() {
    const { t } = useTranslation();
    const { tokens, status, canDelete } = useTokenList();
    const sheet = useSheet();
    const [selectedTokens, setSelectedTokens] = useState<Token[]>([]);
    const otherTokens = tokens?.filter(({ current }) => !current) ?? [];

    function openSheet(tokensToDelete: Token[]) {
        if (!sheet.isMounted) {
            setSelectedTokens(tokensToDelete);
            sheet.open();
        }
    }

    function renderPlaceholder() {
        if (tokens) {
            return <StateMessage icon="key" title={t('tokens.empty')} message={t('tokens.emptyHint')} />;
        }
        if (status.error && !status.isFetching) {
            return <ReadErrorState error={status.error} onRetry={status.refetch} />;
        }
        return <CardSkeleton variant="option" />;
    }

    return (
        <>
            <Screen>
                <Header title={t('tokens.title')} />
                <DataStatusBanner status={status} />
                {tokens?.length ? (
                    <TokenRows
                        tokens={tokens}
                        canDelete={canDelete}
                        onDelete={(token) => openSheet([token])}
                        onRefresh={status.refetch}
                    />
                ) : (
                    <ScreenScroll onRefresh={status.refetch}>{renderPlaceholder()}</ScreenScroll>
                )}
                {otherTokens.length > 0 && (
                    <ScreenFooter>
                        <Button
                            label={t('tokens.deleteOthers')}
                            variant="danger"
                            icon="biometrics"
                            isDisabled={!canDelete}
                            onPress={() => openSheet(otherTokens)}
                        />
                    </ScreenFooter>
                )}
            </Screen>
            {sheet.isMounted && (
                <TokenDeletionSheet controller={sheet} tokens={selectedTokens} isOffline={status.isOffline} />
            )}
        </>
    );
}
