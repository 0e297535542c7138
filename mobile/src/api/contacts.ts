import { contactRoutes } from '@shared/contracts/contacts';
import { type FetchAhead, query } from './core';

export const useContacts = query(contactRoutes.list);

export const fetchContactsAhead: FetchAhead = (load) => load.one(contactRoutes.list);
