import React from 'react';

import AppText from '@/src/components/common/AppText';
import ProgressBar from '@/src/components/common/ProgressBar';

interface CardProgressProps {
    label: string;
    progress: number;
}

const CardProgress: React.FC<CardProgressProps> = ({ label, progress }) => (
    <>
        <ProgressBar label={label} progress={progress} className="grow basis-10" />
        <AppText variant="secondary" aria-hidden className="shrink">
            {label}
        </AppText>
    </>
);

export default CardProgress;
