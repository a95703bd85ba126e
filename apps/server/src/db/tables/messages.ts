import type { Flag, Timestamp } from './columns';

export interface MessageTables {
  threads: {
    id: string;
    firmId: string;
    entityId: string;
    obligationId: string | null;
    /** It was started with no client in it, and never gets one. */
    isInternal: Flag;
    sealedSubject: string;
    /** Of its latest post, and of the latest that is not a note, which is all that a client goes by. */
    lastSequence: number;
    lastSharedSequence: number;
    createdAt: Timestamp;
  };
  threadMembers: {
    threadId: string;
    userId: string;
    /** Null for staff. A client's row hangs on their link to the entity, and is deleted with it. */
    linkedEntityId: string | null;
    readSequence: number;
    unreadCount: number;
  };
  threadPosts: {
    id: string;
    /** Rises with each new post in any thread. It is never sent out, since its gaps would give notes away. */
    sequence: number;
    threadId: string;
    authorId: string;
    isNote: Flag;
    /** JSON: the text, and the file's name, type and size. Null once the post is removed. */
    sealedContent: string | null;
    /** These two are set for a file. The checksum is of the encrypted file. */
    storageKey: string | null;
    checksum: string | null;
    createdAt: Timestamp;
  };
}
