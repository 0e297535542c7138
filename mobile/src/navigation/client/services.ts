import { prefetchArticles } from '../../api/articles';
import { prefetchContacts } from '../../api/contacts';
import type { Prefetch } from '../../api/core';
import { prefetchServiceRequests } from '../../api/service-requests';
import { prefetchSessions } from '../../api/sessions';
import { prefetchTodos } from '../../api/todos';
import { ArticleScreen } from '../../screens/client/articles/ArticleScreen';
import { ArticlesScreen } from '../../screens/client/articles/ArticlesScreen';
import { ContactsScreen } from '../../screens/client/contacts/ContactsScreen';
import { NewServiceRequestScreen } from '../../screens/client/service-requests/NewServiceRequestScreen';
import { ServiceRequestScreen } from '../../screens/common/service-requests/ServiceRequestScreen';
import { ServiceRequestsScreen } from '../../screens/client/service-requests/ServiceRequestsScreen';
import { TodosScreen } from '../../screens/client/todos/TodosScreen';
import { screen } from '../../routing/define';

export const serviceScreens = {
  ServiceRequests: screen('requests', ServiceRequestsScreen),
  NewServiceRequest: screen('requests/new', NewServiceRequestScreen),
  ServiceRequest: screen('requests/:id', ServiceRequestScreen),
  Todos: screen('todos', TodosScreen),
  Articles: screen('articles', ArticlesScreen),
  Article: screen('articles/:id', ArticleScreen),
  Contacts: screen('contacts', ContactsScreen),
};

export const prefetchServices: Prefetch = (load) =>
  Promise.all(
    [prefetchSessions, prefetchServiceRequests, prefetchTodos, prefetchArticles, prefetchContacts].map((plan) =>
      plan(load),
    ),
  );
