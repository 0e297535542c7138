import { todoRoutes } from '@shared/contracts/todos';
import { type Prefetch, mutation, query } from './core';

export const useTodos = query(todoRoutes.list);
export const useCreateTodo = mutation(todoRoutes.create);
export const useUpdateTodo = mutation(todoRoutes.update);
export const useDeleteTodo = mutation(todoRoutes.remove);

export const prefetchTodos: Prefetch = (load) => load.one(todoRoutes.list);
