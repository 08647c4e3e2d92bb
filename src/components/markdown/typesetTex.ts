import { liteAdaptor } from 'mathjax-full/js/adaptors/liteAdaptor';
import type { LiteElement } from 'mathjax-full/js/adaptors/lite/Element';
import { RegisterHTMLHandler } from 'mathjax-full/js/handlers/html';
import { TeX } from 'mathjax-full/js/input/tex';
import 'mathjax-full/js/input/tex/ams/AmsConfiguration';
import 'mathjax-full/js/input/tex/boldsymbol/BoldsymbolConfiguration';
import { mathjax } from 'mathjax-full/js/mathjax';
import { SVG } from 'mathjax-full/js/output/svg';

import { MAX_TEX_LENGTH } from './markdownParser';

/** Lengths are in ex, the height of a lowercase x. */
export interface TypesetFormula {
    svg: string;
    width: number;
    height: number;
    /** How far the formula extends below the baseline. */
    depth: number;
}

const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);

// These packages have no macro that links, loads or defines anything.
const mathDocument = mathjax.document('', {
    InputJax: new TeX({
        packages: ['base', 'ams', 'boldsymbol'],
        formatError: (_input: unknown, error: unknown) => {
            throw error;
        },
    }),
    OutputJax: new SVG({ fontCache: 'none' }),
});

/** Returns null when `tex` is invalid or longer than MAX_TEX_LENGTH. */
export function typesetTex(tex: string, isDisplay: boolean): TypesetFormula | null {
    if (tex.length > MAX_TEX_LENGTH) {
        return null;
    }
    try {
        const container = mathDocument.convert(tex, { display: isDisplay }) as LiteElement;
        const root = adaptor.firstChild(container) as LiteElement;
        const viewBox: string | undefined = adaptor.getAttribute(root, 'viewBox');
        if (!viewBox) {
            return null;
        }
        return {
            svg: `<svg viewBox="${viewBox}">${adaptor.innerHTML(root).replace(/ data-[\w-]+="[^"]*"/g, '')}</svg>`,
            width: parseFloat(adaptor.getAttribute(root, 'width')),
            height: parseFloat(adaptor.getAttribute(root, 'height')),
            depth: -parseFloat(adaptor.getStyle(root, 'vertical-align') || '0'),
        };
    } catch {
        return null;
    }
}
