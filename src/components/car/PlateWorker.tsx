'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent } from 'react';
import { decodePhoto, encodePhoto } from '@/services/photo/canvas';
import { openModelPlateBlur } from '@/services/photo/modelPlateBlur';
import { obscure } from '@/services/photo/obscure';
import type { ModelFile, Photo, PlateBlur, Region } from '@/services/photo/types';

/** With no region, the model chooses what to hide. */
export interface BlurJob {
  id: number;
  photo: Photo;
  region: Region | null;
}

export interface BlurResult {
  photo: Photo;
  hiddenCount: number;
}

interface Props {
  job: BlurJob | null;
  modelUrl: (file: ModelFile) => Promise<string>;
  /** The result is null when the job failed. */
  onDone: (jobId: number, result: BlurResult | null) => Promise<void>;
  dom?: DOMProps;
}

let plateBlur: PlateBlur | undefined;

async function run({ photo, region }: BlurJob, modelUrl: Props['modelUrl']): Promise<BlurResult> {
  const pixels = await decodePhoto(photo);
  if (region) {
    obscure(pixels, region);
    return { photo: encodePhoto(pixels), hiddenCount: 1 };
  }
  plateBlur ??= await openModelPlateBlur(
    async (file) => new Uint8Array(await (await fetch(await modelUrl(file))).arrayBuffer()),
  );
  const plates = await plateBlur.hidePlates(pixels);
  return { photo: encodePhoto(pixels), hiddenCount: plates.length };
}

/**
 * Draws nothing. On a phone Expo runs it in a web view, which gives the model the same WebAssembly
 * runtime and canvas as the browser, with nothing added to the native build.
 */
export default function PlateWorker({ job, modelUrl, onDone }: Props) {
  const start = useEffectEvent(() => {
    if (!job) return;
    void run(job, modelUrl)
      .catch(() => null)
      .then((result) => onDone(job.id, result));
  });
  useEffect(() => start(), [job?.id]);
  return null;
}
