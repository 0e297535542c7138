import * as lines from './Lines';

export type LinesModule = typeof lines;

export const loadLines = async (): Promise<LinesModule> => lines;

export const useLines = (): LinesModule | undefined => lines;
