import type { Article } from '@shared/contracts/articles';
import { formatDayOf } from '@shared/format';
import Newspaper from 'lucide-react-native/icons/newspaper';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { ListRow, Pill } from '../ui';

export const dayOfArticle = ({ publishedAt, createdAt }: Article): string => formatDayOf(publishedAt ?? createdAt);

export function ArticleRow({ article, onPress }: { article: Article; onPress: () => void }): ReactElement {
  const isDraft = article.publishedAt === null;
  return (
    <ListRow
      icon={isDraft ? PenLine : Newspaper}
      tone={isDraft ? 'neutral' : 'accent'}
      title={article.title}
      subtitle={[dayOfArticle(article), article.tags.join(', ')].filter(Boolean).join(' · ')}
      value={isDraft ? <Pill label="Draft" /> : undefined}
      onPress={onPress}
    />
  );
}
