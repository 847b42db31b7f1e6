// jstat ships no type declarations.
declare module 'jstat' {
  const jStat: { studentt: { cdf(value: number, degreesOfFreedom: number): number } };
  export = jStat;
}
