import { useRef, useState } from 'react';
import type { BlurJob, BlurResult } from '@/components/car/PlateWorker';
import { regionAround } from '@/services/photo/obscure';
import { pickPhoto, type PhotoSource, type PickFault } from '@/services/photo/pickPhoto';
import type { Photo, Region } from '@/services/photo/types';

/** From picking a photo to a preview with its plates hidden. The unblurred photo is never the preview. */
export function usePlatePreview() {
  const [job, setJob] = useState<BlurJob | null>(null);
  const [preview, setPreview] = useState<BlurResult | null>(null);
  const [fault, setFault] = useState<PickFault | 'blurFailed' | null>(null);
  const [isConfirmed, setIsConfirmed] = useState(false);
  const lastJobId = useRef(0);

  function startJob(photo: Photo, region: Region | null) {
    setFault(null);
    setIsConfirmed(false);
    setJob({ id: ++lastJobId.current, photo, region });
  }

  async function pick(source: PhotoSource) {
    const picked = await pickPhoto(source);
    if (picked === null) return;
    if (typeof picked === 'string') return setFault(picked);
    setPreview(null);
    startJob(picked, null);
  }

  function blurAt(x: number, y: number) {
    if (preview && !job) startJob(preview.photo, regionAround(x, y, preview.photo));
  }

  async function finishJob(jobId: number, result: BlurResult | null) {
    if (jobId !== lastJobId.current) return;
    setJob(null);
    if (!result) return setFault('blurFailed');
    setPreview((before) => ({ photo: result.photo, hiddenCount: result.hiddenCount + (before?.hiddenCount ?? 0) }));
  }

  return { job, preview, fault, isConfirmed, setIsConfirmed, pick, blurAt, finishJob };
}
