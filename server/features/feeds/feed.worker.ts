export { isFeed, readFeed } from './read/feed';
