export { eraseThreads, leaveThreads } from './leaving';
export { sendText } from './send-post';
export { startThread } from './start-thread';
export { markRead } from './unread';
