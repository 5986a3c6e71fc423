import { BlockedRow } from '@/components/account/BlockedRow';
import { BoardStatus } from '@/components/account/BoardStatus';
import { Placard, RowGroup, Screen, Txt } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useServices } from '@/contexts/ServicesContext';
import { useBoard } from '@/hooks/account/useBoard';

export default function BlockedScreen() {
  const text = useAppearance().words.account.blocked;
  const board = useBoard(useServices().boards.blocks);
  const blocks = board.data?.blocks;
  return (
    <Screen title={text.title}>
      <BoardStatus board={board} />
      {blocks?.length === 0 && <Placard icon="ban-outline" title={text.empty} help={text.emptyHelp} />}
      {blocks && blocks.length > 0 && (
        <>
          <Txt ink="softInk">{text.help}</Txt>
          <RowGroup>
            {blocks.map((block) => (
              <BlockedRow key={block.blockedId} {...block} />
            ))}
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
