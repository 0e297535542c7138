import { tasksOf } from '../../platform/workers';
import type * as StatementTasks from './statement.worker';

export const runTask = tasksOf<typeof StatementTasks>(import.meta.url, 'statement');
