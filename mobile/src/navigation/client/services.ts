import { fetchArticlesAhead } from '../../api/articles';
import { fetchContactsAhead } from '../../api/contacts';
import type { FetchAhead } from '../../api/core';
import { fetchRequestsAhead } from '../../api/requests';
import { fetchTodosAhead } from '../../api/todos';
import { ArticleScreen } from '../../screens/client/articles/ArticleScreen';
import { ArticlesScreen } from '../../screens/client/articles/ArticlesScreen';
import { ContactsScreen } from '../../screens/client/contacts/ContactsScreen';
import { NewRequestScreen } from '../../screens/client/requests/NewRequestScreen';
import { RequestScreen } from '../../screens/client/requests/RequestScreen';
import { RequestsScreen } from '../../screens/client/requests/RequestsScreen';
import { TodosScreen } from '../../screens/client/todos/TodosScreen';
import { screen } from '../../routing/define';

export const serviceScreens = {
  Requests: screen('requests', RequestsScreen),
  NewRequest: screen('requests/new', NewRequestScreen),
  Request: screen('requests/:id', RequestScreen),
  Todos: screen('todos', TodosScreen),
  Articles: screen('articles', ArticlesScreen),
  Article: screen('articles/:id', ArticleScreen),
  Contacts: screen('contacts', ContactsScreen),
};

export const fetchServicesAhead: FetchAhead = (load) =>
  Promise.all([fetchRequestsAhead, fetchTodosAhead, fetchArticlesAhead, fetchContactsAhead].map((plan) => plan(load)));
