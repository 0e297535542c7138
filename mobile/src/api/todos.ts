import { todoRoutes } from '@shared/contracts/todos';
import { type FetchAhead, mutation, query } from './core';

export const useTodos = query(todoRoutes.list);
export const useCreateTodo = mutation(todoRoutes.create);
export const useUpdateTodo = mutation(todoRoutes.update);
export const useDeleteTodo = mutation(todoRoutes.remove);

export const fetchTodosAhead: FetchAhead = (load) => load.one(todoRoutes.list);
