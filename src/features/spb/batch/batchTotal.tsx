import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { SpbTransfer } from '@/api/schemas';
import { FieldTable } from '@/components/card/fieldTable';
import { AppText } from '@/components/text/appText';
import { LargeAmount } from '@/components/text/largeAmount';
import { useCompany } from '@/hooks/useCompany';
import { sumAmounts } from '@/util/amount';
import { formatTaxId } from '@/util/taxId';

interface BatchTotalProps {
    companyId: string;
    transfers: SpbTransfer[];
    caption?: string;
}

export function BatchTotal({ companyId, transfers, caption }: BatchTotalProps) {
    const { t } = useTranslation();
    const company = useCompany(companyId);
    return (
        <>
            <View accessible>
                {caption !== undefined && (
                    <AppText variant="caption" color="textMuted">
                        {caption}
                    </AppText>
                )}
                <LargeAmount amountCents={sumAmounts(transfers)} />
            </View>
            <FieldTable
                isSunken
                fields={[{ label: t('actions.from'), value: company.name, caption: formatTaxId(company.taxId) }]}
            />
        </>
    );
}
