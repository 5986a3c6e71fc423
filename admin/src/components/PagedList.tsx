import { MODERATION_PAGE_SIZE } from '@driving-tracker/contract/moderation';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Fault } from './Fault';
import ui from './ui.module.css';

interface Props<Item> {
  name: string;
  load: (offset: number) => Promise<Item[]>;
  whenEmpty: string;
  children: (item: Item) => ReactNode;
}

export function PagedList<Item>({ name, load, whenEmpty, children }: Props<Item>) {
  const list = useInfiniteQuery({
    queryKey: ['list', name],
    queryFn: ({ pageParam }) => load(pageParam),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) => (page.length < MODERATION_PAGE_SIZE ? null : offset + page.length),
  });
  const items = list.data?.pages.flat();

  return (
    <>
      {list.isPending && <p role="status">Loading…</p>}
      {items?.length === 0 && <p className={ui.soft}>{whenEmpty}</p>}
      {items?.map(children)}
      <Fault error={list.error} />
      {list.isError && (
        <button className={ui.button} onClick={() => void list.refetch()}>
          Try again
        </button>
      )}
      {list.hasNextPage && (
        <button className={ui.button} disabled={list.isFetching} onClick={() => void list.fetchNextPage()}>
          Show more
        </button>
      )}
    </>
  );
}
