import { Asset } from 'expo-asset';
import { modelAssets } from './modelAssets';
import type { ModelFile } from './types';

export const modelUrl = async (file: ModelFile) => Asset.fromModule(modelAssets[file]).uri;
