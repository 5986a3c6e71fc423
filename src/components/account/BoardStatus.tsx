import { Banner, Loading, Placard, Txt } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import type { BoardState } from '@/hooks/account/useBoard';
import { useNow } from '@/hooks/useNow';
import { failedWith } from '@/services/api/ApiError';
import { describeFailure } from '@/services/api/describeFailure';

const AGE_REFRESH_MS = 10_000;

function useAge({ fetchedAt, isOutdated }: BoardState<unknown>): string | null {
  const { words, formats } = useAppearance();
  const now = useNow(AGE_REFRESH_MS);
  return fetchedAt !== null && isOutdated ? words.account.updated(formats.ago(fetchedAt, now)) : null;
}

/** "Updated 5 minutes ago", under a figure that could not be refreshed. */
export function BoardAge({ board }: { board: BoardState<unknown> }) {
  const age = useAge(board);
  return (
    age !== null && (
      <Txt size="caption" ink="softInk">
        {age}
      </Txt>
    )
  );
}

export function SuspensionBanner({ error }: { error: unknown }) {
  const { words } = useAppearance();
  if (!failedWith(error, 'suspended')) return null;
  return <Banner icon="ban-outline" tone="bad" title={words.account.suspended} help={describeFailure(error, words)} />;
}

/** Stands in for something that the server has not sent yet. */
function Unfetched({ error, refetch }: { error: Error | null; refetch: () => unknown }) {
  const { words } = useAppearance();
  if (!error) return <Loading />;
  return (
    <Placard
      icon="cloud-offline-outline"
      tone="warning"
      title={failedWith(error, 'suspended') ? words.account.suspended : words.account.notLoaded}
      help={describeFailure(error, words)}
      action={{ label: words.common.retry, onPress: refetch }}
    />
  );
}

/** Heads a board's screen, and says nothing while the board is fresh. */
export function BoardStatus({ board }: { board: BoardState<unknown> }) {
  const { words } = useAppearance();
  const age = useAge(board);
  const { data, error, refetch } = board;
  if (data === null) return <Unfetched error={error} refetch={refetch} />;
  if (error && age !== null && !failedWith(error, 'suspended')) {
    const action = { label: words.common.retry, onPress: refetch };
    const help = describeFailure(error, words);
    return <Banner icon="cloud-offline-outline" tone="warning" title={age} help={help} action={action} />;
  }
  return (
    <>
      <SuspensionBanner error={error} />
      <BoardAge board={board} />
    </>
  );
}
