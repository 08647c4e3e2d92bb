import { fireEvent, screen } from '@testing-library/react-native';
import React from 'react';
import { Dimensions, Image, processColor, StyleSheet, Text } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { syncEverything } from '@/src/sync/engine';
import { buildCitation, buildDocument, installInMemoryApi } from '@/src/testing/inMemoryApi';
import { renderWithProviders } from '@/src/testing/renderWithProviders';

import CitedMarkdown from './CitedMarkdown';
import { markdownParser } from './markdownParser';

const CITATIONS = [
    buildCitation({ n: 1, page: 4, documentId: 'paper' }),
    buildCitation({ n: 2, kind: 'web', page: null, url: 'https://example.org' }),
];
const handlers = { onOpenCitation: jest.fn(), onPreviewCitation: jest.fn() };

const createElement = (content: string, isPartial = false) => (
    <CitedMarkdown content={content} citations={CITATIONS} isPartial={isPartial} {...handlers} />
);
const renderMarkdown = (content: string) => renderWithProviders(createElement(content));
const getChip = () => screen.getByRole('button', { name: 'Source 1, page 4' });

async function syncPaper(overrides: Parameters<typeof buildDocument>[0]) {
    const { api } = await installInMemoryApi();
    api.account.documents.save(buildDocument({ id: 'paper', ...overrides }));
    await syncEverything();
}

beforeEach(async () => {
    jest.clearAllMocks();
    await installInMemoryApi();
});

it('opens the citation of a pressed chip', () => {
    renderMarkdown('Naps help [^1].');

    fireEvent.press(getChip());

    expect(handlers.onOpenCitation).toHaveBeenCalledWith(CITATIONS[0]);
});

it('previews the citation of a long-pressed chip', () => {
    renderMarkdown('Naps help [^1].');

    fireEvent(getChip(), 'longPress');

    expect(handlers.onPreviewCitation).toHaveBeenCalledWith(CITATIONS[0]);
});

it('keeps a chip outside every Text, where a screen reader would skip it', () => {
    renderMarkdown('**Naps help [^1]**.');

    const nestedChips = screen
        .UNSAFE_getAllByType(Text)
        .flatMap((text) => text.findAllByProps({ 'aria-label': 'Source 1, page 4' }));

    expect(nestedChips).toEqual([]);
});

it('exposes a paragraph with chips as one text element', () => {
    renderMarkdown('Naps **help** recall [^1], say two trials [^2].');

    expect(screen.getByText('Naps help recall, say two trials.')).toBeOnTheScreen();
});

it('hides that element with a colour that Android does not read as unset', () => {
    renderMarkdown('Naps help [^1].');

    const { color } = StyleSheet.flatten(screen.getByText('Naps help.').props.style);

    expect(color).toMatch(/^#\w{6}00$/);
    expect(processColor(color)).not.toBe(0);
});

it('labels a web chip', () => {
    renderMarkdown('Naps help [^2].');

    expect(screen.getByRole('button', { name: 'Source 2, web page' })).toBeOnTheScreen();
});

it.each(['[^?]', '[^9]'])('marks a claim that ends in %s as unverified', (marker) => {
    renderMarkdown(`Naps help ${marker}`);

    expect(screen.getByText('Unverified')).toBeOnTheScreen();
});

it('replaces the chip of a deleted paper', async () => {
    await syncPaper({ deletedAt: '2025-02-01T00:00:00.000Z' });

    renderMarkdown('Naps help [^1].');

    expect(screen.getByText('Source removed')).toBeOnTheScreen();
    expect(screen.queryByRole('button')).toBeNull();
});

it('marks the chip of a retracted paper', async () => {
    await syncPaper({ isRetracted: true });

    renderMarkdown('Naps help [^1].');

    expect(screen.getByRole('button', { name: 'Source 1, page 4, retracted' })).toBeOnTheScreen();
});

it('draws a source heading and its quotes as a card', () => {
    renderMarkdown('#### Okafor 2024 · Results\n\n> “First.” [^1]');

    expect(screen.getByRole('heading', { name: 'Okafor 2024' })).toBeOnTheScreen();
});

it('keeps a chip in a table cell pressable', () => {
    renderMarkdown('| Study | Gain |\n|---|---|\n| Okafor | 21% [^1] |');

    fireEvent.press(getChip());

    expect(handlers.onOpenCitation).toHaveBeenCalledTimes(1);
});

it.each([320, 390])('fits two columns of long text in a window of %d pt', (windowWidth) => {
    Dimensions.set({ window: { width: windowWidth, height: 844, scale: 3, fontScale: 1 } });
    const width = windowWidth - 32;
    renderMarkdown(
        `| Paper | Results |\n|---|---|\n| ${'Name '.repeat(9)}| ${'Word '.repeat(40)}|`,
    );

    fireEvent(screen.getByText('Paper'), 'layout', { nativeEvent: { layout: { width } } });

    const [first, second] = screen.root.findAll(
        ({ type, props }) => typeof type === 'string' && props.role === 'cell',
    );
    expect(first.props.style.width + second.props.style.width).toBeLessThanOrEqual(width);
});

it('loads no image', () => {
    renderMarkdown('![chart](https://example.org/chart.png)');

    expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});

it('shows a link as plain text', () => {
    renderMarkdown('[Open this](https://example.org)');

    expect(screen.getByText('Open this').props.onPress).toBeUndefined();
});

it.each(['See [12] and (c) -- 2020.', 'It costs $5, or $10 a month.', '<b>Text</b>'])(
    'leaves %s unchanged',
    (content) => {
        renderMarkdown(content);

        expect(screen.getByText(content)).toBeOnTheScreen();
    },
);

it.each(['Energy is $E = mc^2$.', '$$\n\\frac{a}{b}\n$$'])('typesets %j', (content) => {
    renderMarkdown(content);

    expect(screen.UNSAFE_getByType(SvgXml).props.xml).toContain('<path');
});

it('shows the source of invalid TeX', () => {
    renderMarkdown('$$\\href{https://example.org}{x}$$');

    expect(screen.getByText('\\href{https://example.org}{x}')).toBeOnTheScreen();
});

it('numbers list items that are all written as 1', () => {
    renderMarkdown('1. First\n1. Second');

    expect(screen.getByText('2.')).toBeOnTheScreen();
});

it('parses only the last block again after a delta', () => {
    const finishedText = 'A finished paragraph [^1].\n\n'.repeat(30);
    const { rerender } = renderWithProviders(createElement(`${finishedText}Last`, true));
    const parse = jest.spyOn(markdownParser, 'parse');

    rerender(createElement(`${finishedText}Last words`, true));

    expect(parse.mock.calls.map(([source]) => source)).toEqual(['Last words']);
});

it('does not render the earlier words of a paragraph again after a delta', () => {
    const getWordProps = () => screen.getByText('Naps', { includeHiddenElements: true }).props;
    const { rerender } = renderWithProviders(createElement('Naps help [^1], say', true));
    const propsBefore = getWordProps();

    rerender(createElement('Naps help [^1], say two trials', true));

    expect(getWordProps()).toBe(propsBefore);
});
