import {
  type BinaryOperationNode,
  OperatorNode,
  PostgresQueryCompiler,
  PrimitiveValueListNode,
} from 'kysely';

/**
 * SQLite takes `in ()`, and PostgreSQL does not, so this makes them agree.
 * Kysely's own plugin for it does not look inside a subquery that is an operand.
 */
export class EmptyListCompiler extends PostgresQueryCompiler {
  protected override visitBinaryOperation(node: BinaryOperationNode): void {
    const { operator, rightOperand: list } = node;
    if (PrimitiveValueListNode.is(list) && list.values.length === 0 && OperatorNode.is(operator))
      this.append(operator.operator === 'not in' ? 'true' : 'false');
    else super.visitBinaryOperation(node);
  }
}
