import type { messageRoutes } from '@portal/contract';
import type { Dependencies } from '../../core/dependencies';
import { transact } from '../../core/transaction';
import type { Feature } from '../../http/feature';
import { rawBody } from '../../http/raw-body';
import { addMember, removeMember } from './members';
import { downloadFile, sendFile } from './post-files';
import { countUnread, getThread, listPosts, listThreads } from './read-threads';
import { removePost, sendText, toOwnPost } from './send-post';
import { startThread } from './start-thread';
import { markRead } from './unread';

export function messageFeature(deps: Dependencies): Feature<typeof messageRoutes> {
  return {
    handlers: {
      listThreads: ({ caller, query }) => listThreads(deps, caller, query),

      countUnreadPosts: async ({ caller }) => ({ count: await countUnread(deps.db, caller.userId) }),

      getThread: ({ caller, params }) => getThread(deps, caller, params.threadId),

      async startThread({ tx, caller, params, body }) {
        await startThread(tx, caller, params.threadId, body);
        return getThread(tx, caller, params.threadId);
      },

      listPosts: ({ caller, params, query }) => listPosts(deps, caller, params.threadId, query),

      sendPost: async ({ tx, caller, params, body: { text, isNote } }) =>
        toOwnPost(tx, caller, await sendText(tx, caller, { ...params, isNote }, text)),

      async sendPostFile({ caller, params, query, request }) {
        const length = request.headers['content-length'];
        const file = {
          name: query.name,
          bytes: rawBody(request),
          declaredBytes: length ? Number(length) : null,
        };
        const post = await sendFile(deps, caller, { ...params, isNote: query.as === 'note' }, file);
        return toOwnPost(deps, caller, post);
      },

      getPostFile: ({ caller, params }) => downloadFile(deps, caller, params),

      removePost: ({ tx, caller, params }) => removePost(tx, caller, params),

      markThreadRead: ({ caller, params, body }) =>
        transact(deps, caller.userId, (tx) => markRead(tx, caller, params.threadId, body.postId)),

      addThreadMember: ({ caller, params }) =>
        transact(deps, caller.userId, (tx) => addMember(tx, caller, params.threadId, params.userId)),

      removeThreadMember: ({ caller, params }) =>
        transact(deps, caller.userId, (tx) => removeMember(tx, caller, params.threadId, params.userId)),
    },
  };
}
