/** An instant as ISO text in UTC, which sorts the same on both engines. */
export type Timestamp = string;
export type Flag = 0 | 1;
