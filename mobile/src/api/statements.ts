import { statementRoutes } from '@shared/contracts/statements';
import { download, mutation, query, upload } from './core';

export const useSendStatement = upload(statementRoutes.import);
export const useStatementTemplate = download(statementRoutes.template);
export const useStatementImports = query(statementRoutes.list);
export const useUndoImport = mutation(statementRoutes.undo);
