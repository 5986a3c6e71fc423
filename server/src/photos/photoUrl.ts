/** The id is random and new with every upload, so only those who were shown the path can fetch it. */
export const photoPath = (photoId: string) => `/photos/${photoId}`;

export const photoUrl = (photoId: string | null) => photoId && photoPath(photoId);
