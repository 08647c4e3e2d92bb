/** Metro bundles an HTML file as an asset. */
declare module '*.html' {
    const asset: number | string;
    export default asset;
}
