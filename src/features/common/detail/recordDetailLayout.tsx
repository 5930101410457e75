import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRecordName } from '@/api/records';
import { Badge } from '@/components/feedback/badge';
import { Header } from '@/components/header/header';
import { Screen } from '@/components/layout/screen';
import { ScreenScroll } from '@/components/layout/screenScroll';
import { SplitRow } from '@/components/layout/splitRow';
import { AppText } from '@/components/text/appText';
import { LargeAmount } from '@/components/text/largeAmount';
import { RecordWarning } from '@/features/common/action/recordWarning';
import { CompanyLabel } from '@/features/common/companyLabel';
import { DataStatusBanner } from '@/features/common/dataStatusBanner';
import { useRecordBadge } from '@/features/common/recordBadge';
import { useActionAvailability } from '@/hooks/useActionAvailability';
import type { RecordDetail } from './useRecordDetail';

interface RecordDetailLayoutProps {
    title: string;
    detail: RecordDetail;
    /** Shown below the record's name. */
    caption: string;
    children: ReactNode;
    /** Usually a `RecordActionFooter`. */
    footer: ReactNode;
}

export function RecordDetailLayout({ title, detail, caption, children, footer }: RecordDetailLayoutProps) {
    const { record, status } = detail;
    const isWithheld = useActionAvailability(record) === 'withheld';
    const badge = useRecordBadge(record);
    return (
        <Screen>
            <Header title={title} trailing={<CompanyLabel companyId={record.companyId} />} />
            <DataStatusBanner status={status} />
            {/* The key returns to the top, where the warning about an unknown outcome appears. */}
            <ScreenScroll key={String(isWithheld)} onRefresh={status.refetch}>
                <View style={styles.summary}>
                    <SplitRow>
                        <LargeAmount amountCents={record.amountCents} />
                        <Badge {...badge} />
                    </SplitRow>
                    <AppText variant="cardAmount" style={styles.name}>
                        {getRecordName(record)}
                    </AppText>
                    <AppText variant="caption" color="textMuted">
                        {caption}
                    </AppText>
                </View>
                <RecordWarning detail={detail} />
                {children}
            </ScreenScroll>
            {footer}
        </Screen>
    );
}

const styles = StyleSheet.create({
    summary: { marginVertical: 6 },
    name: { marginTop: 8 }
});
