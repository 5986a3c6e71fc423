import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';

const REREAD_MS = 5000;

export function useRecorderHealth() {
  const { recorder } = useServices();
  return useQuery({ queryKey: ['recorderHealth'], queryFn: () => recorder.health(), refetchInterval: REREAD_MS });
}
