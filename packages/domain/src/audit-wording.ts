const SUBJECTS: Record<string, string> = {
  entity: 'client',
  email: 'e-mail address',
  gateway: 'card gateway',
  id_check: 'ID check',
  money_review: 'payment query',
  obligation: 'deadline',
  obligations: 'deadlines',
  booking: 'consultation',
  twoFactor: 'two-factor sign-in',
};

/** Where a code's own words would mislead. */
const SENTENCES: Record<string, string> = {
  'session.started': 'Signed in',
  'session.ended': 'Signed out',
  'session.reused': 'Signed out, as an old sign-in token was used again',
  'obligation.adopted': 'Hand-added deadline joined its series',
  'entity.linked': 'Person linked to a client',
  'entity.unlinked': 'Person unlinked from a client',
  'entity.assigned': 'Accountant assigned',
  'entity.ended': 'Engagement ended',
  'entity.resumed': 'Engagement resumed',
  'entity.handed_over': 'Handover ZIP downloaded',
  'entity.erased': 'Client’s records deleted',
  'obligation.not_started': 'Stage set to “Not started”',
  'obligation.waiting_for_client': 'Stage set to “Waiting for client”',
  'obligation.in_progress': 'Stage set to “In progress”',
  'obligation.awaiting_approval': 'Stage set to “Awaiting approval”',
  'register.connected': 'Companies House key saved',
  'register.disconnected': 'Companies House key removed',
  'register.confirmed': 'Update from Companies House confirmed',
  'register.ignored': 'Update from Companies House ignored',
  'obligation.proof_made': 'Proof of chasing made',
  'request.extended': 'Items added to a request',
  'request.uploaded': 'Document sent for a request',
  'request.upload_removed': 'Document taken off a request',
  'request.answered': 'Request’s item answered',
  'request.accepted': 'Request’s items accepted',
  'request.returned': 'Request’s item returned',
  'request.nudged': 'Client nudged about a request',
  'request.paused': 'Chasing paused',
  'request.resumed': 'Chasing resumed',
  'backup.made': 'Backup made',
  'backup.restored': 'Restored from a backup',
  'key.rotated': 'Master key replaced',
  'firm.exported': 'All of the firm’s records exported',
  'access.restored': 'Password removed, and invited again',
  'person.deleted': 'Account deleted',
  'document.started': 'Upload started',
  'document.abandoned': 'Unfinished upload cleared away',
  'document.held': 'Document held as evidence',
  'thread.message_sent': 'Message sent',
  'thread.message_removed': 'Message removed',
  'thread.note_added': 'Internal note added',
  'thread.member_added': 'Person added to a thread',
  'thread.member_removed': 'Person taken out of a thread',
  'twoFactor.recovered': 'Recovery code used',
  'twoFactor.renewed': 'Recovery codes renewed',
};

/** An audit code such as `invoice.payment_recorded`, in plain words. */
export function describeAuditAction(action: string): string {
  const [subject = '', event = ''] = action.split('.');
  const words = SENTENCES[action] ?? `${SUBJECTS[subject] ?? subject} ${event}`.replaceAll('_', ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}
