import { StyleSheet, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import type { Token } from '@/api/schemas';
import { IconButton } from '@/components/button/iconButton';
import { Callout } from '@/components/feedback/callout';
import { useListScrollProps } from '@/components/layout/screenScroll';
import { AppText } from '@/components/text/appText';
import { SectionHeading } from '@/components/text/sectionHeading';
import { getTokenLabel } from '@/redux/tokens/deletionNotice';
import { TokenCard } from './tokenCard';

interface TokenRowsProps {
    tokens: Token[];
    canDelete: boolean;
    onDelete: (token: Token) => void;
    onRefresh: () => Promise<unknown>;
}

export function TokenRows({ tokens, canDelete, onDelete, onRefresh }: TokenRowsProps) {
    const { t } = useTranslation();
    const scrollProps = useListScrollProps(onRefresh);
    const rows = [...tokens.filter(({ current }) => current), ...tokens.filter(({ current }) => !current)];

    function renderRow({ item: token, index }: { item: Token; index: number }) {
        return (
            <View style={styles.row}>
                {token.current !== rows[index - 1]?.current && (
                    <SectionHeading>{t(token.current ? 'tokens.thisDevice' : 'tokens.others')}</SectionHeading>
                )}
                <TokenCard
                    token={token}
                    trailing={
                        <IconButton
                            icon="trash"
                            label={t('tokens.deleteNamed', { label: getTokenLabel(t, token) })}
                            size={20}
                            color="errorText"
                            isDisabled={!canDelete}
                            onPress={() => onDelete(token)}
                        />
                    }
                />
            </View>
        );
    }

    return (
        <FlashList
            {...scrollProps}
            data={rows}
            renderItem={renderRow}
            keyExtractor={({ id }) => id}
            ListHeaderComponent={<AppText color="textSecondary">{t('tokens.introduction')}</AppText>}
            ListFooterComponent={
                rows.at(-1)?.current ? <Callout tone="info" icon="circleCheck" message={t('tokens.noOthers')} /> : null
            }
            ListFooterComponentStyle={styles.row}
        />
    );
}

const styles = StyleSheet.create({
    row: { gap: 10, paddingTop: 10 }
});
