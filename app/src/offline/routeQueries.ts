import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import type { Page } from '@walkboard/domain/api/fields';
import type { AnyInput } from '@walkboard/domain/api/route';
import type { Input, Reply, RouteNameWith } from '@walkboard/domain/api/routes';
import type { Call } from '@/api/client';

export type ReadName = RouteNameWith<{ method: 'GET' }>;
export type ListName = { [Name in ReadName]: Reply<Name> extends Page<unknown> ? Name : never }[ReadName];
export type ItemOf<Name extends ListName> = Reply<Name> extends Page<infer Item> ? Item : never;

/** Search results are not worth keeping. */
function lifetime(input: object) {
  return (input as AnyInput).query?.q ? { gcTime: 0 } : {};
}

async function readPage<Name extends ListName>(
  call: Call,
  name: Name,
  input: Input<Name>,
  cursor: string | null,
) {
  const page: unknown = await call(name, { ...input, query: { ...input.query, cursor } });
  return page as Page<ItemOf<Name>>;
}

/** One reply. */
export function replyQuery<Name extends ReadName>(call: Call, name: Name, input: Input<Name>) {
  return queryOptions<Reply<Name>>({
    queryKey: [name, input, 'reply'],
    queryFn: () => call(name, input),
    ...lifetime(input),
  });
}

/** A list that loads a page at a time. */
export function pagesQuery<Name extends ListName>(call: Call, name: Name, input: Input<Name>) {
  return infiniteQueryOptions({
    queryKey: [name, input, 'pages'],
    queryFn: ({ pageParam }) => readPage(call, name, input, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    ...lifetime(input),
  });
}

/** Every page of a short list, such as the company's trucks, as one array. */
export function wholeListQuery<Name extends ListName>(call: Call, name: Name, input: Input<Name>) {
  return queryOptions<ItemOf<Name>[]>({
    queryKey: [name, input, 'whole'],
    async queryFn() {
      let page = await readPage(call, name, input, null);
      const items = [...page.items];
      while (page.nextCursor) {
        page = await readPage(call, name, input, page.nextCursor);
        items.push(...page.items);
      }
      return items;
    },
  });
}

const BY_SHAPE = { reply: replyQuery, pages: pagesQuery, whole: wholeListQuery };

/** The options behind a stored key, so that a restored query can load again before any screen has used it. */
export function queryOfKey(call: Call, queryKey: readonly unknown[]): object {
  const [name, input, shape] = queryKey as [ListName, Input<ListName>, keyof typeof BY_SHAPE];
  const build: (...args: [Call, ListName, Input<ListName>]) => object = BY_SHAPE[shape];
  return build(call, name, input);
}
