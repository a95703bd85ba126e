import { randomUUID } from 'node:crypto';
import type { messageRoutes } from '@portal/contract';
import { type ApiClient, samplePdf } from '../../../testing';
import {
  type Actor,
  type CasesFor,
  ENTITY_VIEWERS,
  nothing,
  OWN_STAFF,
  SIGNED_IN,
  type World,
} from '../../../testing/access-world';
import { postAs, postFileAs, startThreadAs } from './threads';

function apiOf({ portal, actors }: World, actor: Actor): ApiClient {
  return portal.as(actors[actor].email ?? '');
}

function newThread(world: World): Promise<{ threadId: string }> {
  return startThreadAs(apiOf(world, 'linkedClient'), { entityId: world.entity.id });
}

/** A thread about the first entity that the actor can see. */
async function startOwnThread(world: World, actor: Actor): Promise<void> {
  const api = apiOf(world, actor);
  const [entity] = (await api.call('listEntities')).items;
  await startThreadAs(api, { entityId: entity?.id ?? '', isInternal: !actor.endsWith('Client') });
}

const ofThread = async (world: World) => ({ params: await newThread(world) });
const ofNewPost = async (world: World) => ({ params: { ...(await newThread(world)), postId: randomUUID() } });
const ofMember = async (world: World) => ({
  params: { ...(await newThread(world)), userId: world.linked.id },
});

export const messageCases: CasesFor<typeof messageRoutes> = {
  listThreads: {
    rightful: SIGNED_IN,
    async input(world, actor) {
      await newThread(world);
      await startOwnThread(world, actor);
      return { query: {} };
    },
  },
  countUnreadPosts: { rightful: SIGNED_IN, input: nothing },
  getThread: { rightful: ENTITY_VIEWERS, input: ofThread },
  startThread: {
    rightful: ENTITY_VIEWERS,
    input: ({ entity, linked }) => ({
      params: { threadId: randomUUID() },
      body: { entityId: entity.id, subject: 'A question', text: 'Hello', memberIds: [linked.id] },
    }),
  },
  listPosts: {
    rightful: ENTITY_VIEWERS,
    input: async (world) => ({ ...(await ofThread(world)), query: {} }),
  },
  sendPost: {
    rightful: ENTITY_VIEWERS,
    input: async (world) => ({ ...(await ofNewPost(world)), body: { text: 'Hello' } }),
  },
  sendPostFile: {
    rightful: ENTITY_VIEWERS,
    input: async (world) => ({
      ...(await ofNewPost(world)),
      query: { name: 'Receipt' },
      body: samplePdf('Made up'),
    }),
  },
  getPostFile: {
    rightful: ENTITY_VIEWERS,
    async input(world) {
      const thread = await newThread(world);
      const { id } = await postFileAs(apiOf(world, 'linkedClient'), thread);
      return { params: { ...thread, postId: id } };
    },
  },
  removePost: {
    rightful: ENTITY_VIEWERS,
    async input(world, actor) {
      const thread = await newThread(world);
      const { id } = await postAs(apiOf(world, actor), thread, 'Sent by mistake');
      return { params: { ...thread, postId: id } };
    },
  },
  markThreadRead: {
    rightful: ENTITY_VIEWERS,
    async input(world) {
      const params = await newThread(world);
      return { params, body: { postId: params.threadId } };
    },
  },
  addThreadMember: { rightful: OWN_STAFF, input: ofMember },
  removeThreadMember: { rightful: OWN_STAFF, input: ofMember },
};
