import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { ListBesideDetail, UnlessBeside } from '../shell/list-beside-detail';
import { ClientInvoicesScreen } from './list/client-invoices-screen';
import { StaffInvoicesScreen } from './staff/staff-invoices-screen';

function listRoutes(Invoices: () => ReactNode): Record<'Layout' | 'List', () => ReactNode> {
  return {
    Layout: () => (
      <ListBesideDetail
        list={<Invoices />}
        isDetailOpen={usePathname().includes('/invoices/')}
        isDetailLarge
      />
    ),
    List: () => (
      <UnlessBeside>
        <Invoices />
      </UnlessBeside>
    ),
  };
}

export const { Layout: ClientInvoicesLayout, List: ClientInvoiceList } = listRoutes(ClientInvoicesScreen);
export const { Layout: StaffInvoicesLayout, List: StaffInvoiceList } = listRoutes(StaffInvoicesScreen);
