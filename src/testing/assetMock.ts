/** Stands for the numeric module id that Metro gives an asset. */
export default 1;
