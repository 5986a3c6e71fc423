import { useServices } from '@/contexts/ServicesContext';
import { useBoard } from '../account/useBoard';

/** Shows a change of status within 30 s. */
const POLL_MS = 20_000;

export const useFriends = () => useBoard(useServices().boards.friends, POLL_MS);
