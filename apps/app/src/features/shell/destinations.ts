import type { IconName } from '@/ui/icon';

export interface Destination {
  /** The name of its file or folder among the routes. */
  route: string;
  href: string;
  label: string;
  icon: IconName;
  isAdminOnly?: boolean;
  /** What it shows a count of. */
  counts?: 'messages' | 'inbox';
}

/** A sidebar lists them all. A phone has `tabs` and "More", whose screen lists the `others`. */
export interface Destinations {
  tabs: readonly Destination[];
  others: readonly Destination[];
  moreHref: string;
}

const CONSULTATIONS = {
  route: 'consultations',
  label: 'Consultations',
  icon: 'video',
} as const;

const MESSAGES = { route: 'messages', label: 'Messages', icon: 'message', counts: 'messages' } as const;

export const CLIENT_DESTINATIONS: Destinations = {
  tabs: [
    { route: '(due)', href: '/dashboard', label: 'Dashboard', icon: 'dashboard' },
    { route: 'documents', href: '/documents', label: 'Documents', icon: 'file' },
    { ...MESSAGES, href: '/messages' },
    { route: 'invoices', href: '/invoices', label: 'Invoices', icon: 'invoice' },
  ],
  others: [
    { route: 'everything-due', href: '/everything-due', label: 'Everything due', icon: 'calendar' },
    { ...CONSULTATIONS, href: '/consultations' },
    { route: 'reports', href: '/reports', label: 'Reports', icon: 'report' },
    { route: 'letters', href: '/letters', label: 'Letters', icon: 'sign' },
    { route: 'id-check', href: '/id-check', label: 'ID check', icon: 'idCard' },
    { route: 'details', href: '/details', label: 'Details', icon: 'business' },
    { route: 'account', href: '/account', label: 'Settings', icon: 'settings' },
  ],
  moreHref: '/more',
};

export const STAFF_DESTINATIONS: Destinations = {
  tabs: [
    { route: '(home)', href: '/staff', label: 'Home', icon: 'home' },
    { route: '(clients)', href: '/staff/clients', label: 'Clients', icon: 'business' },
    { route: 'inbox', href: '/staff/inbox', label: 'Inbox', icon: 'inbox', counts: 'inbox' },
    { route: 'invoices', href: '/staff/invoices', label: 'Invoices', icon: 'invoice' },
  ],
  others: [
    { ...MESSAGES, href: '/staff/messages' },
    { ...CONSULTATIONS, href: '/staff/consultations' },
    { route: 'id-checks', href: '/staff/id-checks', label: 'ID checks', icon: 'idCard' },
    { route: 'people', href: '/staff/people', label: 'People', icon: 'people' },
    { route: 'checklists', href: '/staff/checklists', label: 'Checklists', icon: 'checklist' },
    { route: 'import', href: '/staff/import', label: 'Import', icon: 'upload', isAdminOnly: true },
    { route: 'firm', href: '/staff/firm', label: 'Firm', icon: 'bank', isAdminOnly: true },
    { route: 'system', href: '/staff/system', label: 'System', icon: 'server', isAdminOnly: true },
    { route: 'audit-log', href: '/staff/audit-log', label: 'Audit log', icon: 'shield', isAdminOnly: true },
    { route: 'account', href: '/staff/account', label: 'Settings', icon: 'settings' },
  ],
  moreHref: '/staff/more',
};

export function openTo(destinations: readonly Destination[], isAdmin: boolean): Destination[] {
  return destinations.filter(({ isAdminOnly }) => isAdmin || !isAdminOnly);
}
