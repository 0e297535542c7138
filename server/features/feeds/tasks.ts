import { tasksOf } from '../../platform/workers';
import type * as FeedTasks from './feed.worker';

export const runTask = tasksOf<typeof FeedTasks>(import.meta.url, 'feed');
