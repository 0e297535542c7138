import { MEANING_NAMES, type StaffMeaning } from '@shared/contracts/statement-reading';
import { type Option, optionsOf } from '../forms';

const ALL: Option<StaffMeaning>[] = optionsOf(MEANING_NAMES);

export const WORDING_OPTIONS = ALL.filter(({ value }) => value !== 'completed');
export const STATUS_OPTIONS = ALL.filter(({ value }) => value === 'completed' || value === 'skip');
