import type { FetchAhead } from '../../api/core';
import { ArticlesScreen } from '../../screens/client/articles/ArticlesScreen';
import { ContactsScreen } from '../../screens/client/contacts/ContactsScreen';
import { RequestsScreen } from '../../screens/client/requests/RequestsScreen';
import { TodosScreen } from '../../screens/client/todos/TodosScreen';
import { screen } from '../define';

export const serviceScreens = {
  Requests: screen('requests', RequestsScreen),
  Todos: screen('todos', TodosScreen),
  Articles: screen('articles', ArticlesScreen),
  Contacts: screen('contacts', ContactsScreen),
};

export const fetchServicesAhead: FetchAhead | undefined = undefined;
