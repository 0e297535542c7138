import Newspaper from 'lucide-react-native/icons/newspaper';
import { ArticleDeskScreen } from '../../screens/staff/articles/ArticleDeskScreen';
import { screen, tab } from '../define';

export const articlesTab = tab({
  label: 'Articles',
  icon: Newspaper,
  screens: {
    ArticleDesk: screen('articles', ArticleDeskScreen),
  },
});
