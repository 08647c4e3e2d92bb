export const decodeBase64 = (base64: string): Uint8Array<ArrayBuffer> => {
    const binary = atob(base64);
    const bytes = new Uint8Array(binary.length);
    for (let index = 0; index < binary.length; index++) {
        bytes[index] = binary.charCodeAt(index);
    }
    return bytes;
};

/** Reads a file that build.ts embedded in the page. */
export const readResource = (name: string): Uint8Array<ArrayBuffer> => {
    const base64 = document.getElementById(name)?.textContent;
    if (!base64) {
        throw new Error(`The page embeds no resource named "${name}"`);
    }
    return decodeBase64(base64);
};

const RESOURCE_DIRECTORIES = {
    cMapUrl: 'cmaps',
    standardFontDataUrl: 'standard_fonts',
    wasmUrl: 'wasm',
};

interface ResourceRequest {
    kind: keyof typeof RESOURCE_DIRECTORIES;
    filename: string;
}

/** Supplies pdf.js with character maps, standard fonts and image decoders. */
export class EmbeddedDataFactory {
    async fetch({ kind, filename }: ResourceRequest): Promise<Uint8Array> {
        return readResource(`${RESOURCE_DIRECTORIES[kind]}/${filename}`);
    }
}
