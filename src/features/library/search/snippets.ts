import { foldText } from '@/src/utils/text';

const LEADING_WORD_COUNT = 8;
const MAX_WORD_COUNT = 45;

export interface SnippetPart {
    text: string;
    isMatch: boolean;
}

/** Cuts `text` to start shortly before its first word that contains a term, and marks such words. */
export const buildSnippet = (text: string, terms: string[]): SnippetPart[] => {
    const words = text.trim().split(/\s+/);
    const isMatch = (word: string): boolean => {
        const foldedWord = foldText(word);
        return terms.some((term) => foldedWord.includes(term));
    };
    const startIndex = Math.max(0, words.findIndex(isMatch) - LEADING_WORD_COUNT);
    const endIndex = startIndex + MAX_WORD_COUNT;
    const visibleWords = [
        ...(startIndex > 0 ? ['…'] : []),
        ...words.slice(startIndex, endIndex),
        ...(endIndex < words.length ? ['…'] : []),
    ];

    const parts: SnippetPart[] = [];
    for (const word of visibleWords) {
        const part = { text: word, isMatch: isMatch(word) };
        const previousPart = parts.at(-1);
        if (previousPart) previousPart.text += ' ';
        if (previousPart?.isMatch === part.isMatch) previousPart.text += word;
        else parts.push(part);
    }
    return parts;
};
