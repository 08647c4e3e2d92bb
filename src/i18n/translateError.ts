import i18n from '.';
import { ENGLISH_RESOURCES } from './resources';

function getErrorCode(error: unknown): unknown {
    return typeof error === 'object' && error !== null && 'code' in error ? error.code : error;
}

/** Returns the user's message for an error code, or for an error that has a `code`. */
export function translateError(error: unknown): string {
    const code = getErrorCode(error);
    const namespaces = Object.keys(ENGLISH_RESOURCES) as (keyof typeof ENGLISH_RESOURCES)[];
    const defaultValue = i18n.t('errors.unknown');
    if (typeof code !== 'string') {
        return defaultValue;
    }
    return i18n.t(`errors.${code}`, { ns: namespaces, defaultValue });
}
