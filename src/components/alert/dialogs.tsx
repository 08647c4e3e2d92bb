import React from 'react';

import i18n from '@/src/i18n';

import ActionMenu, { type ActionMenuOptions } from './ActionMenu';
import Dialog from './Dialog';
import PromptDialog, { type PromptOptions } from './PromptDialog';
import { openDialog } from './useDialogStore';

export type { MenuAction } from './ActionMenu';

interface AlertOptions {
    title: string;
    message?: string;
}

interface ConfirmOptions extends AlertOptions {
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
}

export function showAlert(options: AlertOptions): Promise<void> {
    return openDialog<void>(
        (close) => (
            <Dialog {...options} confirmLabel={i18n.t('ok')} onConfirm={close} onCancel={close} />
        ),
        undefined,
    );
}

export function showConfirm(options: ConfirmOptions): Promise<boolean> {
    return openDialog<boolean>(
        (close) => (
            <Dialog
                {...options}
                cancelLabel={options.cancelLabel ?? i18n.t('cancel')}
                onConfirm={() => close(true)}
                onCancel={() => close(false)}
            />
        ),
        false,
    );
}

/** Resolves to the trimmed text, or to null when the user cancels. */
export function showPrompt(options: PromptOptions): Promise<string | null> {
    return openDialog<string | null>(
        (close) => <PromptDialog {...options} onClose={close} />,
        null,
    );
}

export function showActionMenu(options: ActionMenuOptions): void {
    void openDialog<void>((close) => <ActionMenu {...options} onClose={close} />, undefined);
}
