import {
  AliasNode,
  AndNode,
  BinaryOperationNode,
  ColumnNode,
  IdentifierNode,
  OnNode,
  OperationNodeTransformer,
  OperatorNode,
  ParensNode,
  ReferenceNode,
  TableNode,
  ValueNode,
  WhereNode,
  type DeleteQueryNode,
  type JoinNode,
  type OperationNode,
  type SelectQueryNode,
  type UpdateQueryNode,
} from 'kysely';
import type { Db } from './connection';

type FilteredQuery = SelectQueryNode | UpdateQueryNode | DeleteQueryNode;

/** These hold no query, and are most of every query's nodes, so they are not copied. */
const LEAVES = new Set<OperationNode['kind']>([
  'ReferenceNode',
  'ColumnNode',
  'TableNode',
  'ValueNode',
  'OperatorNode',
]);

class CompanyFilter extends OperationNodeTransformer {
  private readonly withNames = new Set<string>();

  constructor(private readonly companyId: unknown) {
    super();
  }

  override transformNode<Node extends OperationNode | undefined>(node: Node): Node {
    return node && LEAVES.has(node.kind) ? node : super.transformNode(node);
  }

  protected override transformSelectQuery(node: SelectQueryNode) {
    return this.filter(node, [], () => super.transformSelectQuery(node));
  }

  protected override transformUpdateQuery(node: UpdateQueryNode) {
    return this.filter(node, node.table ? [node.table] : [], () => super.transformUpdateQuery(node));
  }

  protected override transformDeleteQuery(node: DeleteQueryNode) {
    return this.filter(node, node.using?.tables ?? [], () => super.transformDeleteQuery(node));
  }

  protected override transformJoin(node: JoinNode): JoinNode {
    const join = super.transformJoin(node);
    const on = join.on && this.narrow(join.on.on, join.table);
    return on ? { ...join, on: OnNode.create(on) } : join;
  }

  private filter<Query extends FilteredQuery>(
    node: Query,
    more: readonly OperationNode[],
    descend: () => Query,
  ): Query {
    for (const { name } of node.with?.expressions ?? []) this.withNames.add(name.table.table.identifier.name);
    const query = descend();
    const crossJoined = (node.joins ?? []).filter((join) => !join.on).map((join) => join.table);
    let where = query.where?.where;
    for (const source of [...(node.from?.froms ?? []), ...crossJoined, ...more])
      where = this.narrow(where, source);
    return where ? { ...query, where: WhereNode.create(where) } : query;
  }

  private narrow(condition: OperationNode | undefined, source: OperationNode): OperationNode | undefined {
    const table = AliasNode.is(source) ? source.node : source;
    if (!TableNode.is(table) || this.withNames.has(table.table.identifier.name)) return condition;
    const { name } = table.table.identifier;
    const alias = AliasNode.is(source) && IdentifierNode.is(source.alias) ? source.alias.name : name;
    const ofCompany = BinaryOperationNode.create(
      ReferenceNode.create(
        ColumnNode.create(name === 'companies' ? 'id' : 'companyId'),
        TableNode.create(alias),
      ),
      OperatorNode.create('='),
      ValueNode.create(this.companyId),
    );
    return condition ? AndNode.create(ParensNode.create(condition), ofCompany) : ofCompany;
  }
}

/**
 * A handle on which every select, update and delete, joins and subqueries included, reaches one company's
 * rows only. It cannot see into raw SQL, so an `sql` fragment must never name a table.
 */
export function scopedTo(db: Db, companyId: string): Db {
  return db.withPlugin({
    transformQuery: ({ node }) => new CompanyFilter(companyId).transformNode(node),
    transformResult: ({ result }) => Promise.resolve(result),
  });
}
