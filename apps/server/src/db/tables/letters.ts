export type LetterTables = {};
