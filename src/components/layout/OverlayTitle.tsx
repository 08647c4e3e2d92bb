import React, { useEffect, useRef } from 'react';
import type { Text } from 'react-native';

import AppText, { type TextVariant } from '@/src/components/common/AppText';
import { moveAccessibilityFocus } from '@/src/hooks/useFocusReturn';

interface OverlayTitleProps {
    title: string;
    variant?: TextVariant;
    className?: string;
}

/** The heading of a sheet or dialog. The screen reader's focus moves to it when it mounts. */
const OverlayTitle: React.FC<OverlayTitleProps> = ({ title, variant = 'header', className }) => {
    const titleRef = useRef<Text>(null);

    useEffect(() => moveAccessibilityFocus(titleRef.current), []);

    return (
        <AppText
            ref={titleRef}
            variant={variant}
            role="heading"
            numberOfLines={3}
            className={className}
        >
            {title}
        </AppText>
    );
};

export default OverlayTitle;
