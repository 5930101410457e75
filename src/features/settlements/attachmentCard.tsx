import type { RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Attachment, Settlement } from '@/api/schemas';
import { IconButton } from '@/components/button/iconButton';
import { Card, TouchableCard } from '@/components/card/card';
import { ProgressBar } from '@/components/feedback/progressBar';
import { Icon, type IconName } from '@/components/icon/icon';
import { IconTile } from '@/components/icon/iconTile';
import { AppText } from '@/components/text/appText';
import { layout } from '@/constants/theme';
import { describeAttachmentFile } from '@/redux/settlements/attachmentFile';
import { joinDetails } from '@/util/text';
import { formatFileSize } from './fileSize';
import { trimInputText } from './inputText';
import { useAttachmentDownload } from './useAttachmentDownload';

function getFileIcon(mimeType: string): IconName {
    if (mimeType.startsWith('image/')) {
        return 'image';
    }
    return /^text\/|pdf|xml|word/.test(mimeType) ? 'fileText' : 'file';
}

interface AttachmentCardProps {
    settlement: Settlement;
    attachment: Attachment;
    isOffline: boolean;
    isSharingRef: RefObject<boolean>;
}

export function AttachmentCard({ settlement, attachment, isOffline, isSharingRef }: AttachmentCardProps) {
    const { t } = useTranslation();
    const { state, openAttachment, cancelDownload } = useAttachmentDownload(settlement, attachment, isSharingRef);
    const { fileName, extension, mimeType } = describeAttachmentFile(attachment);
    const name = trimInputText(attachment.fileName) || fileName;
    const tile = <IconTile name={getFileIcon(mimeType)} />;
    const title = <AppText isBold>{name}</AppText>;

    if (state.status === 'downloading') {
        const fraction = state.bytesWritten / Math.max(1, attachment.sizeBytes);
        return (
            <Card style={styles.row}>
                {tile}
                <View style={styles.fill}>
                    {title}
                    <View style={styles.row}>
                        <View style={styles.fill}>
                            <ProgressBar
                                label={t('settlements.attachments.downloading', { name })}
                                fraction={fraction}
                            />
                        </View>
                        <AppText aria-hidden variant="caption" color="textMuted" align="right" style={styles.percent}>
                            {Math.floor(fraction * 100)}%
                        </AppText>
                    </View>
                </View>
                <IconButton
                    icon="close"
                    size={20}
                    color="textSecondary"
                    label={t('settlements.attachments.cancel', { name })}
                    onPress={cancelDownload}
                />
            </Card>
        );
    }

    const isReady = state.status === 'ready';
    const isDisabled = isOffline && !isReady;
    const typeName = extension.toUpperCase() || t('settlements.attachments.unknownType');
    const caption = isReady
        ? t('settlements.attachments.ready')
        : joinDetails(typeName, formatFileSize(t, attachment.sizeBytes));
    return (
        <TouchableCard
            aria-label={t(`settlements.attachments.${isReady ? 'open' : 'download'}`, { name })}
            accessibilityHint={caption}
            disabled={isDisabled}
            onPress={openAttachment}
            style={styles.row}
        >
            {tile}
            <View style={styles.fill}>
                {title}
                <AppText variant="caption" color={isReady ? 'success' : 'textMuted'}>
                    {caption}
                </AppText>
            </View>
            <Icon name={isReady ? 'chevronRight' : 'download'} color={isDisabled ? 'border' : 'link'} />
        </TouchableCard>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: layout.gap },
    fill: { flex: 1 },
    percent: { minWidth: 28 }
});
