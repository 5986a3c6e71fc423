export const discardCopy = (uri: string) => URL.revokeObjectURL(uri);
