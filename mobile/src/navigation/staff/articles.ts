import Newspaper from 'lucide-react-native/icons/newspaper';
import { ArticleDeskScreen } from '../../screens/staff/articles/ArticleDeskScreen';
import { EditArticleScreen, NewArticleScreen } from '../../screens/staff/articles/ArticleEditor';
import { screen, tab } from '../../routing/define';

export const articlesTab = tab({
  label: 'Articles',
  icon: Newspaper,
  screens: {
    ArticleDesk: screen('articles', ArticleDeskScreen),
    NewArticle: screen('articles/new', NewArticleScreen),
    EditArticle: screen('articles/:id', EditArticleScreen),
  },
});
