import Newspaper from 'lucide-react-native/icons/newspaper';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useArticles } from '../../../api/articles';
import { ArticleRow } from '../../../components/articles/ArticleRow';
import { Button, ListScreen } from '../../../components/ui';
import { useNav } from '../../../routing';

export function StaffArticlesScreen(): ReactElement {
  const nav = useNav();
  return (
    <ListScreen
      title="Articles"
      query={useArticles()}
      renderItem={(article) => (
        <ArticleRow article={article} onPress={() => nav.go('EditArticle', { id: article.id })} />
      )}
      empty={{
        icon: Newspaper,
        title: 'Nothing written yet',
        message: 'Clients see the articles whose tags match their interests.',
      }}
      footer={<Button needsNetwork icon={Plus} label="New article" onPress={() => nav.go('NewArticle')} />}
    />
  );
}
