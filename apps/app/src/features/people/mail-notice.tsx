import type { ReactNode } from 'react';
import { useRead } from '@/state/requests';
import { useIsAdmin } from '@/state/store';
import { Notice } from '@/ui/notice';

export function MailNotice(): ReactNode {
  const isAdmin = useIsAdmin();
  const portal = useRead('getPortal', {}).data;
  if (!isAdmin || portal?.canSendMail !== false) return null;
  return (
    <Notice tone="warning" icon="mail" title="No mail server is set">
      You can copy invitation links, but sign-in links and password resets cannot be sent. Set PORTAL_SMTP_URL
      on the server.
    </Notice>
  );
}
