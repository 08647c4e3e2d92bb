/** Caches `compute` per argument identity, for values derived from immutable store data. */
export const memoizeByReference = <Argument extends object, Result extends object | string>(
    compute: (argument: Argument) => Result,
): ((argument: Argument) => Result) => {
    const cache = new WeakMap<Argument, Result>();
    return (argument) => {
        let result = cache.get(argument);
        if (result === undefined) {
            result = compute(argument);
            cache.set(argument, result);
        }
        return result;
    };
};
