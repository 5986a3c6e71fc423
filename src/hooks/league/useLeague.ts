import { useServices } from '@/contexts/ServicesContext';
import { useBoard } from '../account/useBoard';
import { useObservable } from '../useObservable';

export function useLeague(pollMs?: number) {
  const { boards, account } = useServices();
  const league = useBoard(boards.league, pollMs);
  const identity = useObservable(account.identity);
  return { ...league, me: league.data?.standings.find(({ userId }) => userId === identity?.userId) ?? null };
}
