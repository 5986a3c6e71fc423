import { useQuery } from '@tanstack/react-query';
import type { ModerationApi } from '../services/moderationApi';
import { Fault } from './Fault';

/** Evidence needs the credential, which an image's address cannot carry. */
export function ReportedPhoto({ api, reportId }: { api: ModerationApi; reportId: string }) {
  const { data: photo, error } = useQuery({
    queryKey: ['photo', reportId],
    queryFn: () => api.photo(reportId),
    staleTime: Infinity,
  });
  if (!photo) return <Fault error={error} />;

  const show = (image: HTMLImageElement) => {
    const url = URL.createObjectURL(photo);
    image.src = url;
    return () => URL.revokeObjectURL(url);
  };
  return <img ref={show} alt="The car as reported" />;
}
