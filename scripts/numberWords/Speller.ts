/** Returns the spelled-out forms of `value`, or none if the source does not cover it. */
export type Speller = (value: number) => string[];
