import Newspaper from 'lucide-react-native/icons/newspaper';
import { StaffArticlesScreen } from '../../screens/staff/articles/StaffArticlesScreen';
import { EditArticleScreen, NewArticleScreen } from '../../screens/staff/articles/ArticleEditor';
import { screen, tab } from '../../routing/define';

export const articlesTab = tab({
  label: 'Articles',
  icon: Newspaper,
  screens: {
    StaffArticles: screen('articles', StaffArticlesScreen),
    NewArticle: screen('articles/new', NewArticleScreen),
    EditArticle: screen('articles/:id', EditArticleScreen),
  },
});
