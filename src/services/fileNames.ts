const MAX_FILE_NAME_LENGTH = 60;

export const getFileName = (path: string): string => path.slice(path.lastIndexOf('/') + 1);

/**
 * Replaces the characters that file systems and URIs reserve, and shortens the name so that it
 * fits a 255-byte limit in any script. Keeps the extension.
 */
export const sanitizeFileName = (fileName: string): string => {
    const safeName = fileName.replace(/[/\\:*?"<>|#%\s]+/g, ' ').replace(/^[. ]+/, '');
    const extension = /\.\w{1,8}$/.exec(safeName)?.[0] ?? '';
    const stem = safeName.slice(0, safeName.length - extension.length);
    return [...stem].slice(0, MAX_FILE_NAME_LENGTH).join('').trim() + extension;
};
