import React from 'react';

import { useToastStore } from './showToast';
import Toast from './Toast';

const ToastHost: React.FC = () => {
    const toast = useToastStore((state) => state.toast);

    return toast && <Toast toast={toast} />;
};

export default ToastHost;
