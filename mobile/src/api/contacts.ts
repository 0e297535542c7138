import { contactRoutes } from '@shared/contracts/contacts';
import { type Prefetch, query } from './core';

export const useContacts = query(contactRoutes.list);

export const prefetchContacts: Prefetch = (load) => load.one(contactRoutes.list);
