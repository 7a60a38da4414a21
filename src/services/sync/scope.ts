/** What one WebSocket and one cursor cover: an album, or the photo of a doodle link. It is the socket's query string. */
export type Scope = `albumId=${string}` | `photoId=${string}`;

export function getAlbumScope(albumId: string): Scope {
  return `albumId=${albumId}`;
}

export function getSharedPhotoScope(photoId: string): Scope {
  return `photoId=${photoId}`;
}

export function parseScope(scope: Scope): { isAlbum: boolean; id: string } {
  return { isAlbum: scope.startsWith("albumId="), id: scope.slice(scope.indexOf("=") + 1) };
}
