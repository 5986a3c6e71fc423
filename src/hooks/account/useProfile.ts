import { useServices } from '@/contexts/ServicesContext';
import { useBoard } from './useBoard';

export const useProfile = () => useBoard(useServices().boards.profile);
