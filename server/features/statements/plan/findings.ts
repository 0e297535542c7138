/** What becomes of the statement's rows, by their lines. Any that it does not mention is new. */
import type { StatementProblem } from '@shared/contracts/statements';

export class Findings {
  readonly duplicates = new Set<number>();
  /** The duplicates that change the row that they matched. */
  readonly corrections = new Set<number>();
  /** What a row was taken for, wherever staff could know that it is another trade. */
  readonly matches = new Map<number, string>();
  readonly problems: Omit<StatementProblem, 'fundKey'>[] = [];

  addProblem(row: number, message: string, settleWith: StatementProblem['settleWith'] = null): void {
    this.problems.push({ row, message, settleWith });
  }
}
