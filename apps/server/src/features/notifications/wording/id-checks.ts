import { nameOf, type Reading, type Worded } from './wording';

export async function wordIdSubmitted({ db, reader, wants }: Reading, roundId: string): Worded {
  const round = await db
    .selectFrom('idRounds')
    .select('userId')
    .where((eb) => eb.and({ id: roundId, firmId: reader.firmId, status: 'submitted' }))
    .executeTakeFirst();
  if (!round || !wants('idSubmissions')) return null;
  const news = `${await nameOf(db, round.userId)} has sent their ID to be checked`;
  return {
    subject: news,
    push: `${news}.`,
    paragraphs: [`${news}.`],
    action: 'Review it',
    path: `/staff/id-checks/${roundId}`,
  };
}

/** The reason for a rejection stays in the portal. */
export async function wordIdDecided({ db, reader, wants }: Reading, roundId: string): Worded {
  const latest = await db
    .selectFrom('idRounds')
    .select(['id', 'status'])
    .where('userId', '=', reader.userId)
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (latest?.id !== roundId || !wants('idResults')) return null;
  const [subject, detail, action] =
    latest.status === 'approved'
      ? ['Your ID is approved', 'Thank you. There is nothing more to send.', 'Open the portal']
      : [
          'We need your ID again',
          'We could not accept what you sent. The portal says why.',
          'See what is needed',
        ];
  return { subject, push: `${subject}.`, paragraphs: [`${subject}.`, detail], action, path: '/id-check' };
}
