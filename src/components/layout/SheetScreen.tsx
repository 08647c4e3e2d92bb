import React from 'react';

import { usePresence } from '@/src/hooks/usePresence';

import SheetPanel, { type SheetContentProps } from './SheetPanel';

/** The body of a route with `presentation: 'sheet'`. The navigator fades it out. */
const SheetScreen: React.FC<SheetContentProps> = (contentProps) => {
    const { progress } = usePresence(true);

    return <SheetPanel progress={progress} {...contentProps} />;
};

export default SheetScreen;
