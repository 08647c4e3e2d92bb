import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { showConfirm } from '@/src/components/alert/dialogs';
import Badge from '@/src/components/common/Badge';
import Card from '@/src/components/common/Card';
import IconButton from '@/src/components/common/IconButton';
import { showErrorToast } from '@/src/components/toast/showToast';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { translateError } from '@/src/i18n/translateError';
import { useDocument } from '@/src/stores/useDocumentsStore';
import {
    removeUpload,
    retryUpload,
    useUploadProgress,
    type UploadJob,
} from '@/src/stores/useUploadsStore';

import { formatAddedLabel, SOURCE_ICONS } from '../documentLabels';
import CardAction from './CardAction';
import CardProgress from './CardProgress';
import CardStatusRow from './CardStatusRow';
import CardSummary from './CardSummary';

/** Failures that the file or link itself causes, so that sending it again cannot help. */
const INVALID_INPUT_CODES = [
    'damaged_pdf',
    'file_missing',
    'file_too_large',
    'invalid_link',
    'not_a_pdf',
    'password_protected',
    'too_many_pages',
];

const UploadCard: React.FC<{ job: UploadJob }> = ({ job }) => {
    const { t } = useTranslation(['library', 'common']);
    const navigation = useNavigation();
    const progress = useUploadProgress(job.id);
    const targetDocument = useDocument(job.kind === 'attachment' ? job.documentId : null);
    const title = job.title ?? job.name;
    const source = job.kind === 'attachment' ? 'upload' : job.source;
    const hasFailed = job.state === 'failed';
    const isInputInvalid = INVALID_INPUT_CODES.includes(job.errorCode ?? '');
    const errorMessage = hasFailed ? translateError(job.errorCode) : undefined;
    useAnnouncement(errorMessage);

    const handleRemove = async () => {
        const isConfirmed =
            isInputInvalid ||
            (await showConfirm({
                title: t('deletion.uploadTitle'),
                message: t('deletion.uploadMessage', { title }),
                confirmLabel: t('actions.removeUpload'),
                cancelLabel: t('deletion.keep'),
                isDestructive: true,
            }));
        if (isConfirmed) await removeUpload(job.id).catch(showErrorToast);
    };

    const renderState = () => {
        if (progress !== null)
            return <CardProgress label={t('status.uploading')} progress={progress} />;
        if (!hasFailed)
            return <Badge label={t('status.waitingToUpload')} tone="warning" icon="sync" />;
        return (
            <>
                <Badge label={t('status.uploadFailed')} tone="error" />
                {!isInputInvalid && (
                    <CardAction
                        label={t('common:retry')}
                        title={title}
                        onPress={() => retryUpload(job.id).catch(showErrorToast)}
                    />
                )}
                {job.errorCode === 'storage_limit_exceeded' && (
                    <CardAction
                        label={t('actions.upgrade')}
                        title={title}
                        onPress={() => navigation.navigate('Paywall', { reason: 'storage' })}
                    />
                )}
            </>
        );
    };

    const removeLabel = t(hasFailed ? 'actions.removeUpload' : 'actions.cancelUpload');
    return (
        <Card>
            <CardSummary
                title={title}
                byline={
                    targetDocument
                        ? t('status.attaching', { title: targetDocument.title })
                        : formatAddedLabel(source, job.createdAt)
                }
            />
            <CardStatusRow
                icon={SOURCE_ICONS[source]}
                errorMessage={errorMessage}
                trailing={
                    <IconButton
                        icon="close"
                        size={20}
                        color="on-surface-variant"
                        label={t('actions.forItem', { action: removeLabel, title })}
                        onPress={handleRemove}
                    />
                }
            >
                {renderState()}
            </CardStatusRow>
        </Card>
    );
};

export default UploadCard;
