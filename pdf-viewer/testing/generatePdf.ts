import { randomBytes } from 'node:crypto';

type Rectangle = [number, number, number, number];

export interface TextLine {
    /** "ﬁ" is drawn as one ligature glyph. */
    text: string;
    x: number;
    y: number;
}

export type Link = { rectangle: Rectangle } & ({ page: number } | { url: string });

export interface PageOptions {
    lines: TextLine[];
    mediaBox?: Rectangle;
    cropBox?: Rectangle;
    rotation?: 0 | 90 | 180 | 270;
    links?: Link[];
    /** The side, in pixels, of an incompressible greyscale image that gives the file its size. */
    imageSide?: number;
}

export interface PdfOptions {
    pages: PageOptions[];
    outline?: { title: string; page: number }[];
    /** How many leading pages are labelled i, ii, …; the rest are labelled from 1. */
    frontMatterPageCount?: number;
    /** JavaScript that the PDF asks to run when it opens. */
    script?: string;
}

export const FONT_SIZE = 10;

const FONT =
    '<< /Type /Font /Subtype /Type1 /BaseFont /Times-Roman /Encoding << /Differences [1 /fi] >> >>';
const OBJECTS_PER_PAGE = 3;
// Objects 1 to 3 are the catalog, the page tree and the outline's root.
const FIRST_PAGE_OBJECT = 4;

const referToPage = (page: number): string =>
    `${FIRST_PAGE_OBJECT + (page - 1) * OBJECTS_PER_PAGE} 0 R`;

const encodeString = (text: string): string =>
    `(${text.replace(/[\\()]/g, '\\$&').replaceAll('ﬁ', '\\001')})`;

const encodeStream = (entries: string, data: string): string =>
    `<< ${entries} /Length ${data.length} >>\nstream\n${data}\nendstream`;

const encodeLink = (link: Link): string => {
    const action =
        'url' in link
            ? `/A << /S /URI /URI ${encodeString(link.url)} >>`
            : `/Dest [${referToPage(link.page)} /Fit]`;
    return `<< /Subtype /Link /Border [0 0 0] /Rect [${link.rectangle.join(' ')}] ${action} >>`;
};

const encodePage = (options: PageOptions, pageIndex: number): string[] => {
    const { lines, mediaBox = [0, 0, 612, 792], cropBox = mediaBox, imageSide = 0 } = options;
    const objectNumber = FIRST_PAGE_OBJECT + pageIndex * OBJECTS_PER_PAGE;
    const operators = lines.map(
        ({ text, x, y }) => `BT /F1 ${FONT_SIZE} Tf ${x} ${y} Td ${encodeString(text)} Tj ET`,
    );
    if (imageSide > 0) {
        operators.push('q 100 0 0 100 72 72 cm /Image Do Q');
    }
    return [
        `<< /Type /Page /Parent 2 0 R /MediaBox [${mediaBox.join(' ')}]
        /CropBox [${cropBox.join(' ')}] /Rotate ${options.rotation ?? 0}
        /Annots [${(options.links ?? []).map(encodeLink).join(' ')}]
        /Resources << /Font << /F1 ${FONT} >> /XObject << /Image ${objectNumber + 2} 0 R >> >>
        /Contents ${objectNumber + 1} 0 R >>`,
        encodeStream('', operators.join('\n')),
        encodeStream(
            `/Subtype /Image /Width ${imageSide} /Height ${imageSide} /ColorSpace /DeviceGray /BitsPerComponent 8`,
            randomBytes(imageSide ** 2).toString('latin1'),
        ),
    ];
};

const encodeCatalog = ({ frontMatterPageCount, script }: PdfOptions): string => {
    const labels = `/PageLabels << /Nums [0 << /S /r >> ${frontMatterPageCount} << /S /D >>] >>`;
    const action = `/OpenAction << /S /JavaScript /JS ${encodeString(script ?? '')} >>`;
    return `<< /Type /Catalog /Pages 2 0 R /Outlines 3 0 R
        ${frontMatterPageCount ? labels : ''} ${script ? action : ''} >>`;
};

/** Writes a flat page tree with each page beside its content: the most range reads to open. */
export const generatePdf = (options: PdfOptions): Buffer => {
    const { pages, outline = [] } = options;
    const firstEntry = FIRST_PAGE_OBJECT + pages.length * OBJECTS_PER_PAGE;
    const kids = pages.map((_, index) => referToPage(index + 1)).join(' ');
    const objects = [
        encodeCatalog(options),
        `<< /Type /Pages /Count ${pages.length} /Kids [${kids}] >>`,
        outline.length > 0 ? `<< /First ${firstEntry} 0 R >>` : '<< >>',
        ...pages.flatMap(encodePage),
        ...outline.map(({ title, page }, index) => {
            const next = index + 1 < outline.length ? `/Next ${firstEntry + index + 1} 0 R` : '';
            return `<< /Title ${encodeString(title)} /Dest [${referToPage(page)} /Fit] ${next} >>`;
        }),
    ];

    let body = '%PDF-1.7\n';
    let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
    objects.forEach((object, index) => {
        table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
        body += `${index + 1} 0 obj\n${object}\nendobj\n`;
    });
    const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>`;
    return Buffer.from(`${body}${table}${trailer}\nstartxref\n${body.length}\n%%EOF\n`, 'latin1');
};

/** Sets `texts` as consecutive lines of a column whose first baseline starts at `x`, `y`. */
export const layOutColumn = (texts: string[], x = 72, y = 700): TextLine[] =>
    texts.map((text, index) => ({ text, x, y: y - index * FONT_SIZE * 1.3 }));
