/** The address of one entity's invoices, or with none, of the firm's. Each invoice is under it, by id. */
export function staffInvoicesPath(entityId: string | undefined): string {
  return entityId ? `/staff/entities/${entityId}/invoices` : '/staff/invoices';
}
