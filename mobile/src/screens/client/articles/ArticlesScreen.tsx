import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactElement } from 'react';
import { useArticles } from '../../../api/articles';
import { ArticleRow } from '../../../components/articles/ArticleRow';
import { ListScreen } from '../../../components/ui';
import { useNav } from '../../../routing';

export function ArticlesScreen(): ReactElement {
  const nav = useNav();
  return (
    <ListScreen
      title="Articles"
      query={useArticles()}
      renderItem={(article) => <ArticleRow article={article} onPress={() => nav.go('Article', { id: article.id })} />}
      empty={{ icon: Newspaper, title: 'No articles yet', message: 'What our advisors write will appear here.' }}
    />
  );
}
