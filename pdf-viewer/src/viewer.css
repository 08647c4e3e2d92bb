@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

/* The colour variables are set by appearance.ts. */
:root {
    --page-border: 6px solid transparent;
    --page-margin: 0 auto -4px;
    --pdfViewer-padding-bottom: 4px;
    color-scheme: only light;
}

body {
    margin: 0;
    background: var(--backdrop);
    -webkit-tap-highlight-color: transparent;
}

#container {
    position: absolute;
    inset: 0;
    overflow: auto;
    overscroll-behavior: contain;
    outline-offset: -2px;
    /* gestures.ts zooms the pages, so the browser must not. */
    touch-action: pan-x pan-y;
}

.pdfViewer .canvasWrapper {
    box-shadow: 0 1px 3px color-mix(in srgb, var(--on-surface) 18%, transparent);
}

.highlight-box,
.flash-box {
    position: absolute;
    z-index: 1;
    border-radius: 2px;
    mix-blend-mode: multiply;
    pointer-events: none;
}

.highlight-box {
    background: var(--color);
    /* Unlike multiply, darken leaves no stripe where two lines overlap. */
    mix-blend-mode: darken;
}

.highlight-box.has-note::before {
    content: '';
    position: absolute;
    top: calc(-3px * var(--total-scale-factor));
    left: calc(-4px * var(--total-scale-factor));
    width: calc(6px * var(--total-scale-factor));
    aspect-ratio: 1;
    border-radius: 50% 50% 0;
    background: color-mix(in srgb, var(--color) 55%, var(--on-surface));
}

.flash-box {
    --tint: color-mix(in srgb, var(--primary) 20%, var(--surface));
    background: var(--tint);
    box-shadow: 0 0 0 1.5px var(--tint);
    mix-blend-mode: darken;
}

.flash-box.is-pulsing {
    animation: pulse 700ms ease-in-out 150ms 2;
}

@keyframes pulse {
    50% {
        background: color-mix(in srgb, var(--primary) 50%, var(--surface));
        box-shadow: 0 0 0 3px color-mix(in srgb, var(--primary) 50%, var(--surface));
    }
}

.reduced-motion .flash-box {
    animation: none;
    outline: 1.5px solid var(--primary);
    outline-offset: 1px;
}

.textLayer {
    outline: none;
}

.textLayer ::selection {
    background: color-mix(in srgb, var(--primary) 28%, transparent);
}

/* pdf.js gives search matches the class "highlight". */
.textLayer .highlight {
    --highlight-bg-color: color-mix(in srgb, var(--primary) 20%, transparent);
    --highlight-selected-bg-color: color-mix(in srgb, var(--primary) 32%, transparent);
}

.textLayer .highlight.selected {
    outline: 1.5px solid var(--primary);
    scroll-margin-top: 35vh;
}

.annotationLayer .linkAnnotation > a {
    -webkit-touch-callout: none;
}

.annotationLayer .textAnnotation img {
    content: url('pdfjs-dist/legacy/web/images/annotation-comment.svg');
}
