import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Settlement } from '@/api/schemas';
import { Card } from '@/components/card/card';
import { Icon } from '@/components/icon/icon';
import { AppText } from '@/components/text/appText';
import { SectionHeading } from '@/components/text/sectionHeading';
import { AttachmentCard } from './attachmentCard';

export function AttachmentList({ settlement, isOffline }: { settlement: Settlement; isOffline: boolean }) {
    const { t } = useTranslation();
    const isSharingRef = useRef(false);
    const { attachments } = settlement;

    if (attachments.length === 0) {
        return (
            <Card style={styles.empty}>
                <Icon name="paperclip" size={18} color="textMuted" />
                <AppText variant="label" color="textMuted">
                    {t('settlements.attachments.none')}
                </AppText>
            </Card>
        );
    }
    return (
        <>
            <SectionHeading>{t('settlements.attachments.count', { count: attachments.length })}</SectionHeading>
            {attachments.map((attachment) => (
                <AttachmentCard
                    key={attachment.id}
                    settlement={settlement}
                    attachment={attachment}
                    isOffline={isOffline}
                    isSharingRef={isSharingRef}
                />
            ))}
        </>
    );
}

const styles = StyleSheet.create({
    empty: { flexDirection: 'row', alignItems: 'center', gap: 10 }
});
