export { answerItem } from './answer-item';
export { eraseRequests } from './end-request';
export { acceptItems, returnItem } from './review-items';
export { itemsOf, requireItem, requireRequest } from './rows';
export { sendBatch } from './send-requests';
export { describeUpload, followDocument, linkUpload, receiveUpload } from './uploads';
