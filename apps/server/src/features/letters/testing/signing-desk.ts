import { randomUUID } from 'node:crypto';
import type { Letter, NewLetter } from '@portal/contract';
import { LETTER_CATEGORIES } from '@portal/domain';
import { samplePdf } from '../../../testing';
import { openPortal } from '../../../testing/vitest';
import { addLetter, signing } from './add-letter';

export const of = ({ id }: { id: string }) => ({ params: { letterId: id } });
export const ofSigner = (letter: { id: string }, { id }: { id: string }) => ({
  params: { letterId: letter.id, userId: id },
});
export const statesOf = ({ signers }: Letter) => signers.map(({ name, state }) => `${name}: ${state}`);

/** A company with three directors, Ann, Bob and Cy. */
export async function signingDesk() {
  const portal = await openPortal();
  const entity = await portal.addEntity({ name: 'Example Trading Ltd' });
  async function addDirector(name: string) {
    const person = await portal.addClient({ name, entityIds: [entity.id] });
    const api = portal.as(person.email);
    const sign = (letter: Letter, changes = {}) =>
      api.call('signLetter', signing(letter, { signerName: `${name} Example`, ...changes }));
    const decline = (letter: Letter, reason: string) =>
      api.call('declineLetter', { ...of(letter), body: { reason } });
    return { ...person, api, sign, decline };
  }
  const [ann, bob, cy] = [await addDirector('Ann'), await addDirector('Bob'), await addDirector('Cy')];

  return {
    portal,
    entity,
    staff: portal.admin,
    ann,
    bob,
    cy,
    addDirector,
    sent: (signers: { id: string }[], options = {}) =>
      addLetter(portal, { entityId: entity.id, signerIds: signers.map(({ id }) => id), ...options }),

    /** Files a document, and gives the input that would send it to Ann. */
    async sending(bytes: Uint8Array = samplePdf(), changes: Partial<NewLetter> = {}, filing = {}) {
      const { kind = 'engagement' } = changes;
      const details = { entityId: entity.id, category: LETTER_CATEGORIES[kind], bytes, ...filing };
      const { id: documentId } = await portal.addDocument(details);
      return { ...of({ id: randomUUID() }), body: { kind, documentId, signerIds: [ann.id], ...changes } };
    },
  };
}
