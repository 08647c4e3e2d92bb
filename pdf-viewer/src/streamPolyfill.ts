// WebKit cannot iterate a ReadableStream with `for await`, which pdf.js does to read text.
async function* iterateStream<Chunk>(this: ReadableStream<Chunk>): AsyncGenerator<Chunk> {
    const reader = this.getReader();
    try {
        for (let result = await reader.read(); !result.done; result = await reader.read()) {
            yield result.value;
        }
    } finally {
        reader.releaseLock();
    }
}

if (!(Symbol.asyncIterator in ReadableStream.prototype)) {
    Object.defineProperty(ReadableStream.prototype, Symbol.asyncIterator, { value: iterateStream });
}

export {};
