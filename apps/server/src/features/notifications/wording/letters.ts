import { findLetter } from '../../letters';
import { findVisible, forWhom, nameOf, type Reading, type Worded } from './wording';

const WORDS = {
  engagement: { noun: 'letter', verb: 'sign', signed: 'signed', declined: 'declined to sign' },
  approval: { noun: 'report', verb: 'approve', signed: 'approved', declined: 'raised a query on' },
} as const;

async function findPlace(reading: Reading, letterId: string, signerId: string) {
  const place = await reading.db
    .selectFrom('letters')
    .innerJoin('letterSigners', 'letterSigners.letterId', 'letters.id')
    .select(['entityId', 'obligationId', 'kind', 'title', 'status', 'closedAt', 'state'])
    .where('letters.id', '=', letterId)
    .where('userId', '=', signerId)
    .where('removedAt', 'is', null)
    .executeTakeFirst();
  const entity = place && (await findVisible(reading, place.entityId));
  return entity && { ...place, entity };
}

export async function wordLetter(reading: Reading, letterId: string): Worded {
  const place = await findPlace(reading, letterId, reading.reader.userId);
  if (place?.state !== 'waiting' || place.closedAt) return null;
  if (!reading.wants(place.kind === 'approval' ? 'reports' : 'letters')) return null;
  if ((await findLetter(reading.db, letterId))?.newerDocumentId) return null;
  const { noun, verb } = WORDS[place.kind];
  const whose = forWhom(place.entity);
  return {
    subject: `Please ${verb}: ${place.title}${whose}`,
    push: `You have a ${noun} to ${verb}${whose}.`,
    paragraphs: [`“${place.title}”${whose} is ready for you to read and ${verb}.`],
    action: `Read and ${verb}`,
    path: `/letters/${letterId}`,
    chasing: 'approval_notice',
    obligationId: place.obligationId,
  };
}

/** A reason for declining stays in the portal. */
export async function wordAnswer(
  reading: Reading,
  { type, letterId, signerId }: { type: 'signed' | 'declined'; letterId: string; signerId: string },
): Worded {
  const place = await findPlace(reading, letterId, signerId);
  if (place?.state !== type || !reading.wants('signatures')) return null;
  const { noun, [type]: did } = WORDS[place.kind];
  const deed = `${await nameOf(reading.db, signerId)} has ${did}`;
  const whose = forWhom(place.entity);
  const standing =
    place.status === 'signed' ? 'Nobody else needs to.' : 'It is still waiting for someone else.';
  return {
    subject: `${deed} ${place.title}`,
    push: `${deed} a ${noun}${whose}.`,
    paragraphs: [`${deed} “${place.title}”${whose}.`, type === 'signed' ? standing : 'Open it to read why.'],
    action: `Open the ${noun}`,
    path: `/staff/entities/${place.entityId}/letters/${letterId}`,
  };
}
