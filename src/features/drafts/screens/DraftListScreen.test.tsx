import { fireEvent, screen } from '@testing-library/react-native';
import React from 'react';

import { buildEmptyDraft, saveDraft } from '@/src/stores/useDraftsStore';
import { installInMemoryApi } from '@/src/testing/inMemoryApi';
import { renderWithProviders } from '@/src/testing/renderWithProviders';

import DraftListScreen from './DraftListScreen';

it('searches the text of drafts, ignoring accents', async () => {
    await installInMemoryApi();
    await saveDraft(buildEmptyDraft('a'), { title: 'Aims', body: 'Müller', citations: [] });
    await saveDraft(buildEmptyDraft('b'), { title: 'Methods', body: 'Okafor', citations: [] });
    renderWithProviders(<DraftListScreen />);

    fireEvent.changeText(screen.getByPlaceholderText('Search drafts'), 'muller');

    expect(screen.getByRole('button', { name: /^Aims, 1 word/ })).toBeTruthy();
    expect(screen.queryByText('Methods')).toBeNull();
});
