import React from 'react';

import { useBackHandler } from '@/src/hooks/useBackHandler';

import { cancelDialog, useDialogStore } from './useDialogStore';

const DialogHost: React.FC = () => {
    const request = useDialogStore((state) => state.request);
    useBackHandler(request !== null, cancelDialog);

    return request && <React.Fragment key={request.id}>{request.element}</React.Fragment>;
};

export default DialogHost;
