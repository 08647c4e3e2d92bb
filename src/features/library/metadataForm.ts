import type { DocumentMetadata } from '@/src/stores/useDocumentsStore';
import { MAX_TITLE_LENGTH } from '@/src/stores/useUploadsStore';

const MAX_TEXT_LENGTH = 500;
const MAX_AUTHOR_COUNT = 5_000;
const DOI_PREFIX = /^(https?:\/\/)?(dx\.)?doi\.org\/|^doi:\s*/i;
const DOI_PATTERN = /^10\.\d{4,9}\/\S+$/;

export type MetadataField = keyof DocumentMetadata;
export type FieldError = 'required' | 'tooLong' | 'year' | 'doi';
export type FormText = Record<MetadataField, string>;

export const toFormText = ({ title, authors, year, venue, doi }: DocumentMetadata): FormText => ({
    title,
    authors: authors.join('\n'),
    year: year === null ? '' : String(year),
    venue: venue ?? '',
    doi: doi ?? '',
});

const collapseWhitespace = (text: string): string => text.replace(/\s+/g, ' ').trim();

const PARSERS: {
    [Field in MetadataField]: (text: string) => Pick<DocumentMetadata, Field> | FieldError;
} = {
    title: (text) => {
        const title = collapseWhitespace(text);
        if (title === '') return 'required';
        return title.length > MAX_TITLE_LENGTH ? 'tooLong' : { title };
    },
    authors: (text) => {
        const authors = text.split(/[\n;]/).map(collapseWhitespace).filter(Boolean);
        const isTooLong =
            authors.length > MAX_AUTHOR_COUNT ||
            authors.some((author) => author.length > MAX_TEXT_LENGTH);
        return isTooLong ? 'tooLong' : { authors };
    },
    year: (text) => {
        if (text.trim() === '') return { year: null };
        return /^[12]\d{3}$/.test(text.trim()) ? { year: Number(text) } : 'year';
    },
    venue: (text) => {
        const venue = collapseWhitespace(text);
        return venue.length > MAX_TEXT_LENGTH ? 'tooLong' : { venue: venue || null };
    },
    doi: (text) => {
        const doi = text.trim().replace(DOI_PREFIX, '');
        if (text.trim() === '') return { doi: null };
        return DOI_PATTERN.test(doi) && doi.length <= MAX_TEXT_LENGTH ? { doi } : 'doi';
    },
};

export interface ParsedForm {
    changes: Partial<DocumentMetadata>;
    errors: Partial<Record<MetadataField, FieldError>>;
}

/** @param editedText The text of only the fields that the user changed. */
export const parseForm = (editedText: Partial<FormText>): ParsedForm => {
    const form: ParsedForm = { changes: {}, errors: {} };
    for (const [field, text] of Object.entries(editedText) as [MetadataField, string][]) {
        const result = PARSERS[field](text);
        if (typeof result === 'string') form.errors[field] = result;
        else Object.assign(form.changes, result);
    }
    return form;
};
