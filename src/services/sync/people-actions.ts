import { acceptLink, blockPerson, removeSharedPhoto, unblockPerson } from "@/services/api/generated";
import type { Person } from "@/services/api/types";

import { dropScope, putBlockedPeople, putSharedPhoto } from "./changes";
import type { SyncContext } from "./context";
import { refreshAlbum } from "./refresh";
import { getSharedPhotoScope } from "./scope";

/** These need a connection: they call the server, then store the result. */
export interface PeopleActions {
  /** `albumId` is set when the user is a member of the photo's album. */
  acceptLink(token: string): Promise<{ photoId: string; albumId: string | null }>;
  removeSharedPhoto(photoId: string): Promise<void>;
  blockPerson(person: Person): Promise<void>;
  unblockPerson(userId: string): Promise<void>;
}

export function createPeopleActions(context: SyncContext): PeopleActions {
  const { api: client, store } = context;

  function replaceBlockedPerson(userId: string, people: Person[]): Promise<void> {
    return store.commit(({ blockedPeople }) => [
      putBlockedPeople([...blockedPeople.filter(({ id }) => id !== userId), ...people]),
    ]);
  }

  return {
    async acceptLink(token) {
      const { data } = await acceptLink({ client, body: { token } });
      await (data.albumId === null ? store.commit(() => [putSharedPhoto(data)]) : refreshAlbum(context, data.albumId));
      return { photoId: data.photo.id, albumId: data.albumId };
    },
    async removeSharedPhoto(photoId) {
      await removeSharedPhoto({ client, path: { photoId } });
      await store.commit(() => dropScope(getSharedPhotoScope(photoId)));
    },
    async blockPerson(person) {
      await blockPerson({ client, path: { userId: person.id } });
      await replaceBlockedPerson(person.id, [person]);
    },
    async unblockPerson(userId) {
      await unblockPerson({ client, path: { userId } });
      await replaceBlockedPerson(userId, []);
    },
  };
}
