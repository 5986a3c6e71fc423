import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BoardStatus } from '@/components/account/BoardStatus';
import { DriverSheet } from '@/components/friends/DriverSheet';
import { FriendsTable } from '@/components/friends/FriendsTable';
import { InviteSheet } from '@/components/friends/InviteSheet';
import { RedeemForm } from '@/components/friends/RedeemForm';
import { SharingPrompt } from '@/components/friends/SharingPrompt';
import { Button, Placard, Screen, Sheet, Wrap } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useDriverActions } from '@/hooks/friends/useDriverActions';
import { useFriends } from '@/hooks/friends/useFriends';
import { useInvite } from '@/hooks/friends/useInvite';

export default function FriendsScreen() {
  const { common, friends } = useAppearance().words;
  const board = useFriends();
  const actions = useDriverActions();
  const inviting = useInvite();
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const closeCodeSheet = () => setIsEnteringCode(false);

  const footer = (
    <Wrap gap="sm">
      <Button look="inset" label={friends.redeem.action} onPress={() => setIsEnteringCode(true)} style={styles.half} />
      <Button label={friends.invite.action} onPress={inviting.open} style={styles.half} />
    </Wrap>
  );

  return (
    <Screen isTab title={common.tabs.friends} footer={footer}>
      <BoardStatus board={board} />
      {board.data?.friends.length === 0 && <Placard icon="people-outline" {...friends.empty} />}
      {board.data && board.data.friends.length > 0 && (
        <>
          <SharingPrompt />
          <FriendsTable board={board.data} onChoose={actions.open} />
        </>
      )}
      <DriverSheet isFriend actions={actions} />
      <InviteSheet inviting={inviting} />
      <Sheet isOpen={isEnteringCode} title={friends.redeem.title} onClose={closeCodeSheet}>
        <RedeemForm onAccepted={closeCodeSheet} />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });
