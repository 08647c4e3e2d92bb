import { usePreventRemove } from '@react-navigation/native';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { showConfirm } from '@/src/components/alert/dialogs';
import Card from '@/src/components/common/Card';
import EmptyState from '@/src/components/common/EmptyState';
import TextField from '@/src/components/common/TextField';
import Header from '@/src/components/headers/Header';
import HeaderTextButton from '@/src/components/headers/HeaderTextButton';
import Screen from '@/src/components/layout/Screen';
import { showErrorToast, showToast } from '@/src/components/toast/showToast';
import type { RootScreenProps } from '@/src/navigation/types';
import { updateDocument, useDocument } from '@/src/stores/useDocumentsStore';

import DocumentActionList from '../components/DocumentActionList';
import DocumentOverview from '../components/DocumentOverview';
import { confirmDeletion } from '../documentActions';
import {
    parseForm,
    toFormText,
    type FormText,
    type MetadataField,
    type ParsedForm,
} from '../metadataForm';

const INPUT_PROPS: Record<MetadataField, TextInputProps> = {
    title: { multiline: true, submitBehavior: 'blurAndSubmit', returnKeyType: 'done' },
    authors: { multiline: true, autoCapitalize: 'words', autoCorrect: false },
    year: { inputMode: 'numeric', maxLength: 4 },
    venue: { autoCapitalize: 'words' },
    doi: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
};

const DocumentDetailsScreen: React.FC<RootScreenProps<'DocumentDetails'>> = ({
    navigation,
    route,
}) => {
    const { t } = useTranslation(['library', 'common']);
    const document = useDocument(route.params.documentId);
    // Only edited fields are held here, so a sync updates the others and never resets these.
    const [editedText, setEditedText] = useState<Partial<FormText>>({});
    const [errors, setErrors] = useState<ParsedForm['errors']>({});
    const hasEdits = document !== undefined && Object.keys(editedText).length > 0;

    usePreventRemove(hasEdits, async ({ data }) => {
        const isConfirmed = await showConfirm({
            title: t('details.discardTitle'),
            confirmLabel: t('details.discard'),
            cancelLabel: t('details.keepEditing'),
            isDestructive: true,
        });
        if (isConfirmed) navigation.dispatch(data.action);
    });

    if (!document) {
        return (
            <Screen header={<Header title={t('details.title')} onBack={navigation.goBack} />}>
                <EmptyState
                    icon="trash-outline"
                    title={t('details.removedTitle')}
                    message={t('details.removedMessage')}
                    actionLabel={t('common:close')}
                    onAction={navigation.goBack}
                />
            </Screen>
        );
    }

    const savedText = toFormText(document);

    const handleChange = (field: MetadataField, text: string) => {
        const nextText = { ...editedText, [field]: text };
        if (text === savedText[field]) delete nextText[field];
        setEditedText(nextText);
        setErrors({ ...errors, [field]: undefined });
    };

    const handleSave = async () => {
        const form = parseForm(editedText);
        setErrors(form.errors);
        if (Object.keys(form.errors).length > 0) return;
        try {
            await updateDocument(document.id, form.changes);
            setEditedText({});
            showToast({ message: t('details.saved'), tone: 'success' });
        } catch (error) {
            showErrorToast(error);
        }
    };

    const handleDelete = async () => {
        if (await confirmDeletion([document])) navigation.popTo('Tabs');
    };

    const renderField = (field: MetadataField) => (
        <TextField
            key={field}
            label={t(`details.fields.${field}`)}
            hint={field === 'authors' ? t('details.authorsHint') : undefined}
            value={editedText[field] ?? savedText[field]}
            error={errors[field] && t(`details.fieldErrors.${errors[field]}`)}
            onChangeText={(text) => handleChange(field, text)}
            {...INPUT_PROPS[field]}
        />
    );

    return (
        <Screen
            isScrollable
            header={
                <Header
                    title={t('details.title')}
                    onBack={navigation.goBack}
                    right={
                        <HeaderTextButton
                            isEmphasized
                            label={t('common:save')}
                            isDisabled={!hasEdits}
                            onPress={handleSave}
                        />
                    }
                />
            }
        >
            <DocumentOverview document={document} />
            <Card className="gap-4 p-3.5">
                {(Object.keys(INPUT_PROPS) as MetadataField[]).map(renderField)}
            </Card>
            <DocumentActionList document={document} onDelete={handleDelete} />
        </Screen>
    );
};

export default DocumentDetailsScreen;
